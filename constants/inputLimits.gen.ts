// Generated from backend/api/openapi.yaml by `npm run generate:api`. Do not edit.

export const inputLimits = {
  "Latitude": {
    "minimum": -90,
    "maximum": 90
  },
  "Longitude": {
    "minimum": -180,
    "maximum": 180
  },
  "Name": {
    "minLength": 1,
    "maxLength": 60
  },
  "EmailAddress": {
    "minLength": 3,
    "maxLength": 254
  },
  "TimeZoneName": {
    "minLength": 1,
    "maxLength": 64
  },
  "StreetAddress": {
    "maxLength": 200
  },
  "PhoneNumber": {
    "maxLength": 40
  },
  "Note": {
    "maxLength": 500
  },
  "CorrectionReason": {
    "minLength": 1,
    "maxLength": 200
  },
  "RadiusM": {
    "minimum": 50,
    "maximum": 2000
  },
  "SupportSubject": {
    "minLength": 1,
    "maxLength": 120
  },
  "SupportBody": {
    "minLength": 1,
    "maxLength": 5000
  },
  "StopInputList": {
    "maxItems": 50
  },
  "CopyDateList": {
    "minItems": 1,
    "maxItems": 31
  }
} as const;
