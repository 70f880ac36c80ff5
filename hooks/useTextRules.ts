import { useTranslation } from 'react-i18next';

interface TextRules {
  validate: (text: string) => string | true;
}

/** Returns a function that builds the react-hook-form rules of a required text from its limits in the API contract. */
export function useTextRules(): (limits: { maxLength: number }, requiredMessage: string) => TextRules {
  const { t } = useTranslation();
  return ({ maxLength }, requiredMessage) => ({
    validate: (text) => {
      // The server counts code points, not UTF-16 units.
      const { length } = [...text.trim()];
      if (length === 0) return requiredMessage;
      return length <= maxLength || t('validation.tooLong', { maxLength });
    },
  });
}
