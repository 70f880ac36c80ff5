// Generated from backend/api/openapi.yaml by `npm run generate:api`. Do not edit.

export interface paths {
    "/healthz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Reports that the process is running. */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/readyz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Reports that PostgreSQL is reachable and the server is not shutting down. */
        get: operations["getReadiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Emails a sign-in code. The response does not reveal whether an account exists. */
        post: operations["sendSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Exchanges a sign-in code for a session. A wrong code gives 400, an expired or used code 410. */
        post: operations["verifySignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/providers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Lists the OIDC providers that have a client ID for `platform`. */
        get: operations["listAuthProviders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/nonce": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Issues the single-use nonce of one provider sign-in. */
        post: operations["createNonce"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/provider": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Exchanges a provider's ID token for a session. */
        post: operations["verifyProviderToken"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description Signs out. The token and its WebSockets stop working at once. */
        delete: operations["deleteSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Returns the user with the active membership and its company. */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        /** @description Deletes the user and their personal data. The last admin gets `lastAdmin` unless `deleteCompany` is true. */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        /** @description Changes the fields that are present. `displayName` also renames the active membership. */
        patch: operations["updateAccount"];
        trace?: never;
    };
    "/me/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description Stores the push token of the user's device. */
        put: operations["setPushToken"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/membership": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description Ends the caller's shift and membership. The last admin gets `lastAdmin`. */
        delete: operations["leaveCompany"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Creates a company on the Free plan with the caller as admin. */
        post: operations["createCompany"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** @description Changes the fields that are present. */
        patch: operations["updateCompany"];
        trace?: never;
    };
    "/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Redeems an invite code. An unknown code gives 400, an expired or used code 410, a full plan 402. */
        post: operations["joinCompany"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Creates a single-use code that lasts 7 days. Gives 402 at the worker limit. */
        post: operations["createInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Lists invites, then admins, then workers, each by name, 100 a page. */
        get: operations["listMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members/{membershipId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description Revokes an invite, or removes a member and ends their shift. The last admin gets `lastAdmin`. */
        delete: operations["removeMember"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/plans": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Lists the limits of every plan. */
        get: operations["listPlans"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/purchases": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Verifies a store receipt and applies its plan. Repeating it renews. A receipt belongs to one company. */
        post: operations["recordPurchase"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/upgrade-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Emails an upgrade request to the operator. */
        post: operations["requestUpgrade"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support-tickets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Stores a support ticket and emails it to the operator. */
        post: operations["createSupportTicket"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Starts a shift. A new `id` ends the active shift at `startedAt`; no `id` returns the active shift. Idempotent. */
        post: operations["startShift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/shift": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Returns the caller's most recently started shift, in any state. */
        get: operations["getLatestShift"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/{shiftId}/end": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Ends a shift and deletes the points recorded after `endedAt`. Replaces the time of an auto-end. Idempotent. */
        post: operations["endShift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/{shiftId}/pause": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Starts a break. Idempotent. As an outbox entry it is never refused for the plan. */
        post: operations["pauseShift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/{shiftId}/resume": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Ends a break. If the shift was auto-ended during the break, returns a new shift that starts at `resumedAt`; the client uses its `id` from then on. Idempotent. */
        post: operations["resumeShift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/{shiftId}/points": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Lists the points inside the plan's history window by `recordedAt`. A worker reads only their own. */
        get: operations["listShiftPoints"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/points/batch": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Stores points and responds after the commit. Idempotent. An invalid point is rejected alone. */
        post: operations["ingestPointBatch"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/map": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Returns every active worker and the zones to draw. */
        get: operations["getMap"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/map/workers/{membershipId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Returns one row of `GET /map`. */
        get: operations["getMapWorker"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description WebSocket. The client's first message is a `SessionToken`; every server message is a `ServerEvent`. Close code 4401 means that the session or the membership ended. */
        get: operations["subscribeEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/history": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Returns the shifts that started on `date`, with simplified tracks, and that date's stops. A worker reads only their own. A date before the plan's window gives 402 `historyWindowExceeded`. */
        get: operations["getHistory"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/timesheets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Returns totals by worker for the shifts that started in the date range. */
        get: operations["listTimesheets"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/timesheets/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Returns the timesheets as a file in the caller's language and distance unit. */
        get: operations["exportTimesheets"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members/{membershipId}/timesheet": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Returns one worker's totals and shifts. A worker reads only their own, on every plan; an admin needs `timesheets`. */
        get: operations["getMemberTimesheet"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members/{membershipId}/shifts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Adds a shift that the worker did not record. */
        post: operations["addShift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/{shiftId}/corrections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Changes a shift's times, ends it if it is active, and keeps the original times. An admin needs `timesheets` and a `reason`. A worker can only move the end of their own shift earlier, which deletes the points after it. */
        post: operations["correctShift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/alerts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Lists alerts, newest first, 50 a page. */
        get: operations["listAlerts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/alerts/unread": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Counts unread alerts. */
        get: operations["countUnreadAlerts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/alerts/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Marks the alerts in `alertIds` as read, or all alerts if it is absent. */
        post: operations["markAlertsRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Lists at most 100 of the caller's undelivered notifications, oldest first. */
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/delivered": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Marks notifications as delivered. Idempotent. */
        post: operations["acknowledgeNotifications"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Lists saved places by name, 100 a page. The four bounds apply only together. */
        get: operations["listPlaces"];
        put?: never;
        /** @description Saves a place. A company has at most 20,000. */
        post: operations["createPlace"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/{placeId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Returns a place. */
        get: operations["getPlace"];
        put?: never;
        post?: never;
        /** @description Archives a place. Planned and past stops keep its name and address. */
        delete: operations["archivePlace"];
        options?: never;
        head?: never;
        /** @description Changes the fields that are present. */
        patch: operations["updatePlace"];
        trace?: never;
    };
    "/addresses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Searches the places file, nearest to `lat` and `lon` first. `query` may also hold coordinates or a map link. */
        get: operations["searchAddresses"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/itineraries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Lists every active worker, and each removed worker who has open stops on `date`, with the progress of their itinerary on that date. */
        get: operations["listItineraries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/itineraries/{membershipId}/{date}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Returns an itinerary; an unplanned date has no stops and version 0. A worker reads only their own. Without `routes`, and unless a running shift keeps the itinerary, an admin gets 402 and a worker no stops. */
        get: operations["getItinerary"];
        /** @description Replaces the stops and notifies the worker. A stop with an `id` keeps its state. An outdated `version` gives 409. */
        put: operations["saveItinerary"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/itineraries/{membershipId}/{date}/copies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Appends the stops, as pending and at the same local times, to a worker's itineraries on `dates`. A stop that a target already has is skipped. */
        post: operations["copyItinerary"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/itineraries/{membershipId}/{date}/recurrence": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description Repeats the stops on `weekdays` after this date. An empty list ends the recurrence. A later date that would exceed 50 stops gives 400 `stopLimitExceeded`. */
        put: operations["setItineraryRecurrence"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/itineraries/{membershipId}/{date}/transfers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Moves open stops to another worker's itinerary on the same date, notifies both, and returns the source itinerary, which may be that of a removed worker. */
        post: operations["transferStops"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/itineraries/{membershipId}/{date}/best-order": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Orders the open stops of a draft to minimise lateness, then distance. Saves nothing. */
        post: operations["optimizeStopOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/itineraries/{membershipId}/{date}/due-times": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Estimates a due time for each stop of a draft, in the draft's order. Saves nothing. */
        post: operations["estimateDueTimes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stops/{stopId}/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Marks a stop as done. Idempotent. Counts even if the stop was meanwhile missed, removed or moved. */
        post: operations["completeStop"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stops/{stopId}/fail": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Marks a stop as failed and alerts the admins once. Idempotent. */
        post: operations["failStop"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stops/{stopId}/reopen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Undoes `completeStop` or `failStop`. Idempotent. */
        post: operations["reopenStop"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stops/{stopId}/note": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description Replaces the worker's note. */
        put: operations["setStopNote"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stops/{stopId}/photo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Returns the photo to the worker who took it or to an admin. */
        get: operations["getStopPhoto"];
        /** @description Replaces the stop's photo with a JPEG of at most 8 MiB. */
        put: operations["uploadStopPhoto"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Parses CSV, XLSX or pasted rows of at most 5 MiB and 5,000 rows. Saves nothing. Text that is not UTF-8 and has no byte-order mark gives 400 `importEncodingAmbiguous` until `encoding` is set. */
        post: operations["previewImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Saves previewed rows in one transaction and notifies the workers. Repeating it creates no duplicates. The body is at most 5 MiB. */
        post: operations["confirmImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** Format: uuid */
        Id: string;
        /** Format: date */
        Date: string;
        /** Format: date-time */
        Timestamp: string;
        /** @example 09:30 */
        LocalTime: string;
        /** Format: double */
        Latitude: number;
        /** Format: double */
        Longitude: number;
        Name: string;
        EmailAddress: string;
        /** @example America/Montevideo */
        TimeZoneName: string;
        StreetAddress: string;
        PhoneNumber: string;
        Note: string;
        CorrectionReason: string;
        RadiusM: number;
        SupportSubject: string;
        SupportBody: string;
        Coordinate: {
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
        };
        HealthStatus: {
            /** @example ok */
            status: string;
        };
        /** @description RFC 9457 problem details. `detail` is for developers; the app maps `code` to user text. */
        Problem: {
            title: string;
            status: number;
            code: components["schemas"]["ErrorCode"];
            detail: string;
            /**
             * @description The path of the invalid value.
             * @example stops.2.dueAt
             */
            field?: string;
            /** @description The limit that the request exceeded. */
            limit?: number;
        };
        /**
         * @description `rateLimited`, `internalError` and `serviceUnavailable` are retryable, and `unauthenticated` is retryable after a sign-in. Every other code is permanent.
         * @enum {string}
         */
        ErrorCode: "invalidRequest" | "signInCodeInvalid" | "providerTokenInvalid" | "providerEmailUnverified" | "inviteCodeInvalid" | "receiptInvalid" | "dueAtOutsideDate" | "stopLimitExceeded" | "placeLimitExceeded" | "shiftIntervalInvalid" | "photoInvalid" | "importFileUnreadable" | "importEncodingAmbiguous" | "importEmpty" | "unauthenticated" | "workerLimitReached" | "featureLocked" | "historyWindowExceeded" | "roleForbidden" | "membershipRequired" | "notFound" | "methodNotAllowed" | "alreadyMember" | "lastAdmin" | "versionConflict" | "shiftOverlap" | "receiptAlreadyUsed" | "photoStorageDisabled" | "signInCodeExpired" | "inviteCodeExpired" | "requestTooLarge" | "importRowLimitExceeded" | "rateLimited" | "internalError" | "serviceUnavailable";
        SignInCodeRequest: {
            email: components["schemas"]["EmailAddress"];
            language?: components["schemas"]["Language"];
        };
        SignInCodeVerification: {
            email: components["schemas"]["EmailAddress"];
            code: string;
        };
        SessionToken: {
            token: string;
        };
        /** @enum {string} */
        ClientPlatform: "ios" | "android" | "web";
        AuthProvider: {
            /** @example google */
            id: string;
            name: string;
            issuer: string;
            clientId: string;
            redirectUri: string;
        };
        AuthProviderList: {
            providers: components["schemas"]["AuthProvider"][];
        };
        AuthNonce: {
            nonce: string;
        };
        ProviderTokenVerification: {
            providerId: string;
            idToken: string;
            nonce: string;
            language?: components["schemas"]["Language"];
        };
        /** @enum {string} */
        Language: "en" | "es";
        /** @enum {string} */
        DistanceUnit: "km" | "mi";
        /** @enum {string} */
        Role: "admin" | "worker";
        /** @enum {string} */
        MembershipStatus: "invited" | "active" | "removed";
        User: {
            id: components["schemas"]["Id"];
            email: string;
            displayName: string;
            language: components["schemas"]["Language"];
            distanceUnit: components["schemas"]["DistanceUnit"];
            mutedNotificationTypes: components["schemas"]["NotificationType"][];
            createdAt: components["schemas"]["Timestamp"];
        };
        Membership: {
            id: components["schemas"]["Id"];
            companyId: components["schemas"]["Id"];
            userId?: components["schemas"]["Id"];
            role: components["schemas"]["Role"];
            status: components["schemas"]["MembershipStatus"];
            displayName: string;
            email?: string;
            /** @description Present while `status` is `invited`. */
            inviteCode?: string;
            inviteExpiresAt?: components["schemas"]["Timestamp"];
        };
        /** @description `plan` is the plan in force, so it is `free` once `planExpiresAt` has passed. */
        Company: {
            id: components["schemas"]["Id"];
            name: string;
            timeZone: string;
            plan: components["schemas"]["Plan"];
            planExpiresAt?: components["schemas"]["Timestamp"];
            limits: components["schemas"]["PlanLimits"];
            /** @description Active workers plus unexpired worker invites. */
            workerSeatCount: number;
            mapCenter: components["schemas"]["Coordinate"];
            createdAt: components["schemas"]["Timestamp"];
        };
        Account: {
            user: components["schemas"]["User"];
            membership?: components["schemas"]["Membership"];
            company?: components["schemas"]["Company"];
            hasPhotoStorage: boolean;
            serverTime: components["schemas"]["Timestamp"];
        };
        AccountUpdate: {
            displayName?: components["schemas"]["Name"];
            language?: components["schemas"]["Language"];
            distanceUnit?: components["schemas"]["DistanceUnit"];
            mutedNotificationTypes?: components["schemas"]["NotificationType"][];
        };
        PushTokenUpdate: {
            pushToken: string;
        };
        CompanyInput: {
            name: components["schemas"]["Name"];
            timeZone: components["schemas"]["TimeZoneName"];
            adminName?: components["schemas"]["Name"];
        };
        CompanyUpdate: {
            name?: components["schemas"]["Name"];
            timeZone?: components["schemas"]["TimeZoneName"];
        };
        JoinRequest: {
            /** @description Case, spaces and hyphens are ignored. */
            code: string;
        };
        InviteInput: {
            displayName: components["schemas"]["Name"];
            role?: components["schemas"]["Role"];
        };
        Invite: {
            membershipId: components["schemas"]["Id"];
            code: string;
            expiresAt: components["schemas"]["Timestamp"];
        };
        MemberPage: {
            members: components["schemas"]["Membership"][];
            nextCursor?: string;
        };
        /** @enum {string} */
        Plan: "free" | "pro" | "enterprise";
        /**
         * @description `routes` covers itineraries, stop outcomes, imports, best order and arrival estimates.
         * @enum {string}
         */
        Feature: "places" | "routes" | "notifications" | "breaks" | "interruptionCauses" | "timesheets" | "adFree" | "prioritySupport";
        PlanLimits: {
            /** @description Absent when there is no limit. */
            maxWorkers?: number;
            /** @description The earliest readable date is today minus this many days. */
            historyDays: number;
            features: components["schemas"]["Feature"][];
        };
        PlanDefinition: {
            plan: components["schemas"]["Plan"];
            limits: components["schemas"]["PlanLimits"];
        };
        PlanList: {
            plans: components["schemas"]["PlanDefinition"][];
        };
        PurchaseInput: {
            plan: components["schemas"]["Plan"];
            receipt: string;
        };
        UpgradeRequest: {
            plan: components["schemas"]["Plan"];
        };
        SupportTicketInput: {
            subject: components["schemas"]["SupportSubject"];
            body: components["schemas"]["SupportBody"];
        };
        SupportTicket: {
            id: components["schemas"]["Id"];
            companyId: components["schemas"]["Id"];
            subject: string;
            body: string;
            createdAt: components["schemas"]["Timestamp"];
        };
        /** @enum {string} */
        ShiftState: "active" | "ended" | "autoEnded";
        /**
         * @description `replaced` means that the worker started another shift. Only `inactivity` can be reopened.
         * @enum {string}
         */
        ShiftEndReason: "worker" | "replaced" | "admin" | "memberRemoved" | "inactivity" | "maxDuration";
        ShiftBreak: {
            startedAt: components["schemas"]["Timestamp"];
            endedAt?: components["schemas"]["Timestamp"];
        };
        /** @description `autoEndAt` is the 14-hour limit. `workedSeconds` excludes breaks and, for an active shift, counts up to the time of the response. */
        Shift: {
            id: components["schemas"]["Id"];
            membershipId: components["schemas"]["Id"];
            startedAt: components["schemas"]["Timestamp"];
            endedAt?: components["schemas"]["Timestamp"];
            state: components["schemas"]["ShiftState"];
            endReason?: components["schemas"]["ShiftEndReason"];
            distanceM: number;
            workedSeconds: number;
            breaks: components["schemas"]["ShiftBreak"][];
            autoEndAt: components["schemas"]["Timestamp"];
        };
        LatestShift: {
            shift?: components["schemas"]["Shift"];
            serverTime: components["schemas"]["Timestamp"];
        };
        ShiftStart: {
            id?: components["schemas"]["Id"];
            startedAt?: components["schemas"]["Timestamp"];
        };
        ShiftEnd: {
            endedAt?: components["schemas"]["Timestamp"];
        };
        ShiftPause: {
            pausedAt?: components["schemas"]["Timestamp"];
        };
        ShiftResume: {
            resumedAt?: components["schemas"]["Timestamp"];
        };
        LocationPoint: {
            recordedAt: components["schemas"]["Timestamp"];
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            /** Format: double */
            accuracyM: number;
            /** Format: double */
            speedMps?: number;
        };
        PointList: {
            points: components["schemas"]["LocationPoint"][];
        };
        /** @description Every field but `speedMps` is needed. The schema has no constraints, because a missing or out-of-range value rejects only its own point. */
        PointInput: {
            /** @description RFC 3339 */
            recordedAt?: string;
            /** Format: double */
            lat?: number | null;
            /** Format: double */
            lon?: number | null;
            /** Format: double */
            accuracyM?: number | null;
            /**
             * Format: double
             * @description A negative value means unknown.
             */
            speedMps?: number | null;
        };
        /** @enum {string} */
        LocationPermission: "always" | "whileInUse" | "denied";
        /** @description The state of the phone at the time of the upload. */
        DeviceStatus: {
            batteryPercent?: number;
            permission: components["schemas"]["LocationPermission"];
            isPrecise: boolean;
            isLocationEnabled: boolean;
            isMocked: boolean;
        };
        /**
         * @description `weakSignal`: uploads arrive without points. `noConnection`: no upload arrives.
         * @enum {string}
         */
        InterruptionCause: "permissionDenied" | "locationDisabled" | "approximateLocation" | "mockLocation" | "lowBattery" | "backgroundPermissionMissing" | "weakSignal" | "noConnection";
        /** @description `points` is empty when the phone reports only `deviceStatus`. */
        PointBatch: {
            shiftId: components["schemas"]["Id"];
            points: components["schemas"]["PointInput"][];
            deviceStatus?: components["schemas"]["DeviceStatus"];
        };
        /** @enum {string} */
        PointRejectionReason: "invalidTime" | "invalidCoordinates" | "invalidAccuracy" | "futureTime" | "outsideShift" | "duringBreak";
        RejectedPoint: {
            index: number;
            reason: components["schemas"]["PointRejectionReason"];
        };
        PointBatchResult: {
            acceptedCount: number;
            duplicateCount: number;
            rejectedPoints: components["schemas"]["RejectedPoint"][];
            shift: components["schemas"]["Shift"];
            serverTime: components["schemas"]["Timestamp"];
        };
        /** @enum {string} */
        WorkerStatus: "offShift" | "onShift" | "stale" | "onBreak";
        PlaceVisit: {
            placeName: string;
            arrivedAt: components["schemas"]["Timestamp"];
        };
        /** @description The shift fields are present during an active shift; `lastPoint` and `staleAt` are absent during a break. The client shows `onShift` as `stale` once `staleAt` has passed. `interruptionCause` is the last known cause, to be shown while the worker is stale. */
        MapWorker: {
            membershipId: components["schemas"]["Id"];
            displayName: string;
            status: components["schemas"]["WorkerStatus"];
            shiftId?: components["schemas"]["Id"];
            shiftStartedAt?: components["schemas"]["Timestamp"];
            breakStartedAt?: components["schemas"]["Timestamp"];
            distanceM?: number;
            lastPoint?: components["schemas"]["LocationPoint"];
            staleAt?: components["schemas"]["Timestamp"];
            batteryPercent?: number;
            interruptionCause?: components["schemas"]["InterruptionCause"];
            currentVisit?: components["schemas"]["PlaceVisit"];
            progress?: components["schemas"]["ItineraryProgress"];
        };
        /** @description `places` holds at most 300 zones. If `hasMorePlaces`, the client loads the viewport with `listPlaces`. */
        MapSnapshot: {
            workers: components["schemas"]["MapWorker"][];
            places: components["schemas"]["Place"][];
            hasMorePlaces: boolean;
            serverTime: components["schemas"]["Timestamp"];
        };
        ServerEvent: components["schemas"]["PositionEvent"] | components["schemas"]["ChangeEvent"];
        /** @description Sent to admins after an upload stored points. A client that draws the track appends `lastPoint` if `acceptedCount` is 1 and the point is the newest, and otherwise reloads the track. */
        PositionEvent: {
            /** @enum {string} */
            type: "position";
            membershipId: components["schemas"]["Id"];
            shiftId: components["schemas"]["Id"];
            lastPoint: components["schemas"]["LocationPoint"];
            acceptedCount: number;
            staleAt: components["schemas"]["Timestamp"];
            distanceM: number;
            batteryPercent?: number;
        };
        /** @description Names data to reload. A worker receives only events about their own membership and the company. */
        ChangeEvent: {
            type: components["schemas"]["ChangeType"];
            membershipId?: components["schemas"]["Id"];
            date?: components["schemas"]["Date"];
        };
        /** @enum {string} */
        ChangeType: "snapshotRequired" | "heartbeat" | "workerChanged" | "itineraryChanged" | "alertsChanged" | "notificationsChanged" | "placesChanged" | "teamChanged" | "companyChanged";
        TrackPoint: {
            recordedAt: components["schemas"]["Timestamp"];
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
        };
        /** @description Consecutive points of one shift with no gap or break between them, simplified for drawing and replay. */
        TrackSegment: {
            shiftId: components["schemas"]["Id"];
            points: components["schemas"]["TrackPoint"][];
        };
        /** @description More than 5 minutes of a shift, outside its breaks, without a point. */
        TrackGap: {
            shiftId: components["schemas"]["Id"];
            startedAt: components["schemas"]["Timestamp"];
            endedAt: components["schemas"]["Timestamp"];
        };
        History: {
            displayName: string;
            shifts: components["schemas"]["Shift"][];
            stops: components["schemas"]["Stop"][];
            segments: components["schemas"]["TrackSegment"][];
            gaps: components["schemas"]["TrackGap"][];
        };
        /** @enum {string} */
        ExportFormat: "csv" | "xlsx";
        TimesheetRow: {
            membershipId: components["schemas"]["Id"];
            displayName: string;
            shiftCount: number;
            workedSeconds: number;
            breakSeconds: number;
            distanceM: number;
            stopCount: number;
            doneStopCount: number;
            failedStopCount: number;
            onTimeStopCount: number;
            /**
             * Format: double
             * @description `onTimeStopCount` over the stops that are no longer pending, 0 to 1. Absent without such stops.
             */
            onTimeRate?: number;
            autoEndedShiftCount: number;
            correctedShiftCount: number;
            hasActiveShift: boolean;
        };
        TimesheetList: {
            rows: components["schemas"]["TimesheetRow"][];
        };
        MemberTimesheet: {
            totals: components["schemas"]["TimesheetRow"];
            shifts: components["schemas"]["Shift"][];
            corrections: components["schemas"]["ShiftCorrection"][];
        };
        /** @description `previousStartedAt` is absent for an added shift, `previousEndedAt` also for a shift that was active. */
        ShiftCorrection: {
            id: components["schemas"]["Id"];
            shiftId: components["schemas"]["Id"];
            authorName: string;
            authorRole: components["schemas"]["Role"];
            previousStartedAt?: components["schemas"]["Timestamp"];
            previousEndedAt?: components["schemas"]["Timestamp"];
            startedAt: components["schemas"]["Timestamp"];
            endedAt: components["schemas"]["Timestamp"];
            reason: string;
            createdAt: components["schemas"]["Timestamp"];
        };
        ShiftCorrectionInput: {
            startedAt?: components["schemas"]["Timestamp"];
            endedAt: components["schemas"]["Timestamp"];
            reason?: components["schemas"]["CorrectionReason"];
        };
        ManualShiftInput: {
            startedAt: components["schemas"]["Timestamp"];
            endedAt: components["schemas"]["Timestamp"];
            reason: components["schemas"]["CorrectionReason"];
        };
        /** @enum {string} */
        AlertType: "shiftStart" | "shiftEnd" | "arrival" | "late" | "latePredicted" | "stopFailed" | "trackingInterrupted";
        /** @enum {string} */
        AlertCategory: "problems" | "arrivals" | "shifts";
        /** @description `createdAt` is the time of the event, not of its upload. The stop and shift fields are current values, so a `late` alert has `isOnTime` true once a backlog has shown that the worker arrived in time. */
        Alert: {
            id: components["schemas"]["Id"];
            companyId: components["schemas"]["Id"];
            membershipId: components["schemas"]["Id"];
            displayName: string;
            type: components["schemas"]["AlertType"];
            createdAt: components["schemas"]["Timestamp"];
            readAt?: components["schemas"]["Timestamp"];
            placeId?: components["schemas"]["Id"];
            placeName?: string;
            stopId?: components["schemas"]["Id"];
            dueAt?: components["schemas"]["Timestamp"];
            reachedAt?: components["schemas"]["Timestamp"];
            isOnTime?: boolean;
            failureReason?: components["schemas"]["StopFailureReason"];
            /** @description The delay that a `latePredicted` alert predicted. */
            delaySeconds?: number;
            interruptionCause?: components["schemas"]["InterruptionCause"];
            shiftId?: components["schemas"]["Id"];
            shiftEndReason?: components["schemas"]["ShiftEndReason"];
            workedSeconds?: number;
            distanceM?: number;
            plannedStopCount?: number;
        };
        AlertPage: {
            alerts: components["schemas"]["Alert"][];
            nextCursor?: string;
        };
        /** @description Each count stops at 100. A late alert whose stop turned out to be on time is not a problem. */
        UnreadAlertCounts: {
            unreadCount: number;
            unreadProblemCount: number;
        };
        AlertSelection: {
            alertIds?: components["schemas"]["Id"][];
        };
        /** @enum {string} */
        NotificationType: "arrival" | "late" | "latePredicted" | "stopFailed" | "trackingInterrupted" | "route" | "shiftCorrected";
        /** @description `membershipId` is the worker concerned. `title` and `body` are in the recipient's language. */
        Notification: {
            id: components["schemas"]["Id"];
            type: components["schemas"]["NotificationType"];
            title: string;
            body: string;
            membershipId: components["schemas"]["Id"];
            date?: components["schemas"]["Date"];
            createdAt: components["schemas"]["Timestamp"];
        };
        NotificationList: {
            notifications: components["schemas"]["Notification"][];
        };
        NotificationSelection: {
            notificationIds: components["schemas"]["Id"][];
        };
        Place: {
            id: components["schemas"]["Id"];
            companyId: components["schemas"]["Id"];
            name: string;
            address: string;
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            radiusM: number;
            alertOnArrival: boolean;
            contactPhone: string;
            accessNotes: string;
        };
        /** @description `radiusM` defaults to 150. */
        PlaceInput: {
            name: components["schemas"]["Name"];
            address: components["schemas"]["StreetAddress"];
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            radiusM?: components["schemas"]["RadiusM"];
            alertOnArrival: boolean;
            contactPhone?: components["schemas"]["PhoneNumber"];
            accessNotes?: components["schemas"]["Note"];
        };
        PlaceUpdate: {
            name?: components["schemas"]["Name"];
            address?: components["schemas"]["StreetAddress"];
            lat?: components["schemas"]["Latitude"];
            lon?: components["schemas"]["Longitude"];
            radiusM?: components["schemas"]["RadiusM"];
            alertOnArrival?: boolean;
            contactPhone?: components["schemas"]["PhoneNumber"];
            accessNotes?: components["schemas"]["Note"];
        };
        PlacePage: {
            places: components["schemas"]["Place"][];
            /** @description The company's saved places, whatever the filters. */
            totalCount: number;
            nextCursor?: string;
        };
        /** @enum {string} */
        AddressKind: "address" | "street" | "business" | "city" | "coordinates";
        AddressMatch: {
            kind: components["schemas"]["AddressKind"];
            /** @description The first line: a street and number, a business or a city. */
            name: string;
            /** @description The full address to store with a place. */
            address: string;
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
        };
        AddressList: {
            matches: components["schemas"]["AddressMatch"][];
        };
        /** @enum {string} */
        StopState: "pending" | "arrived" | "done" | "late" | "missed" | "failed";
        /** @enum {string} */
        StopFailureReason: "recipientAbsent" | "closed" | "wrongAddress" | "refused" | "noAccess" | "other";
        /** @description `leftAt` with the state `arrived` means that the worker left without finishing. `doneAt` is the time of the outcome, done or failed. `isOnTime` is present once the stop was reached. `estimatedArrivalAt` is present for stops not yet reached during a shift. */
        Stop: {
            id: components["schemas"]["Id"];
            itineraryId: components["schemas"]["Id"];
            placeId: components["schemas"]["Id"];
            place: components["schemas"]["Place"];
            /** @description The position in the itinerary, from 1. */
            seq: number;
            dueAt: components["schemas"]["Timestamp"];
            state: components["schemas"]["StopState"];
            arrivedAt?: components["schemas"]["Timestamp"];
            leftAt?: components["schemas"]["Timestamp"];
            doneAt?: components["schemas"]["Timestamp"];
            isOnTime?: boolean;
            instructions: string;
            note: string;
            hasPhoto: boolean;
            failureReason?: components["schemas"]["StopFailureReason"];
            estimatedArrivalAt?: components["schemas"]["Timestamp"];
            isAtRisk: boolean;
        };
        Itinerary: {
            membershipId: components["schemas"]["Id"];
            date: components["schemas"]["Date"];
            stops: components["schemas"]["Stop"][];
            /** @description Counts edits of the plan, not changes of stop state. */
            version: number;
            repeatWeekdays: components["schemas"]["Weekdays"];
        };
        StopInput: {
            id?: components["schemas"]["Id"];
            placeId: components["schemas"]["Id"];
            dueAt: components["schemas"]["Timestamp"];
            instructions?: components["schemas"]["Note"];
        };
        StopInputList: components["schemas"]["StopInput"][];
        ItineraryInput: {
            stops: components["schemas"]["StopInputList"];
            version?: number;
        };
        /** @description `predictedDelaySeconds` is present while a stop is at risk. The next stop is the first open one. */
        ItineraryProgress: {
            stopCount: number;
            doneCount: number;
            failedCount: number;
            lateCount: number;
            missedCount: number;
            nextPlaceName?: string;
            nextDueAt?: components["schemas"]["Timestamp"];
            predictedDelaySeconds?: number;
        };
        /** @description `progress` is absent when the worker has no stops on the date. */
        ItinerarySummary: {
            membershipId: components["schemas"]["Id"];
            displayName: string;
            progress?: components["schemas"]["ItineraryProgress"];
            /** @description Present for a removed worker, whose open stops can be transferred but not edited. */
            isRemoved?: boolean;
        };
        ItinerarySummaryList: {
            itineraries: components["schemas"]["ItinerarySummary"][];
        };
        /** @description ISO weekdays, Monday 1 to Sunday 7. */
        Weekdays: number[];
        Recurrence: {
            weekdays: components["schemas"]["Weekdays"];
        };
        CopyDateList: components["schemas"]["Date"][];
        ItineraryCopyRequest: {
            membershipId: components["schemas"]["Id"];
            dates: components["schemas"]["CopyDateList"];
        };
        ItineraryCopyResult: {
            createdStopCount: number;
        };
        StopTransfer: {
            membershipId: components["schemas"]["Id"];
            stopIds: components["schemas"]["Id"][];
        };
        /** @description A stop whose `id` names a saved stop that was reached or finished is not reordered or rescheduled. */
        DraftStop: {
            id?: components["schemas"]["Id"];
            placeId: components["schemas"]["Id"];
            dueAt?: components["schemas"]["Timestamp"];
        };
        /** @description The route starts at the worker's position during today's shift, and otherwise at its first stop. Without `startAt` it starts now during that shift, and otherwise at the earliest due time. */
        ItineraryDraft: {
            stops: components["schemas"]["DraftStop"][];
            startAt?: components["schemas"]["Timestamp"];
            endPlaceId?: components["schemas"]["Id"];
        };
        /** @description `distanceM` is the sum of straight lines. `durationSeconds` includes service times. */
        RouteCost: {
            distanceM: number;
            durationSeconds: number;
            lateSeconds: number;
            lateStopCount: number;
        };
        StopOrder: {
            /** @description A permutation of the draft's indexes. */
            stopIndexes: number[];
            before: components["schemas"]["RouteCost"];
            after: components["schemas"]["RouteCost"];
        };
        DueTimeEstimate: {
            /** @description One for each stop of the draft. */
            dueTimes: components["schemas"]["Timestamp"][];
            cost: components["schemas"]["RouteCost"];
        };
        StopCompletion: {
            doneAt?: components["schemas"]["Timestamp"];
        };
        StopFailure: {
            reason: components["schemas"]["StopFailureReason"];
            note?: components["schemas"]["Note"];
            failedAt?: components["schemas"]["Timestamp"];
        };
        StopNoteUpdate: {
            note: components["schemas"]["Note"];
        };
        /** @enum {string} */
        ImportKind: "places" | "stops";
        /** @enum {string} */
        ImportEncoding: "windows-1252";
        /**
         * @description Several `address` columns are joined in order. `coordinates` holds both values or a map link.
         * @enum {string}
         */
        ImportField: "ignored" | "name" | "address" | "lat" | "lon" | "coordinates" | "radius" | "phone" | "notes" | "worker" | "dueTime";
        ImportColumn: {
            header: string;
            /** @description The first non-empty cell. */
            sample: string;
            field: components["schemas"]["ImportField"];
        };
        /** @enum {string} */
        ImportErrorCode: "nameMissing" | "textTooLong" | "coordinatesInvalid" | "coordinatesSwapped" | "locationNotFound" | "locationUncertain" | "radiusInvalid" | "workerMissing" | "workerUnknown" | "workerAmbiguous" | "dueTimeInvalid" | "stopLimitExceeded";
        ImportError: {
            code: components["schemas"]["ImportErrorCode"];
            field: components["schemas"]["ImportField"];
            /** @description The text of the cell. */
            value: string;
            detail: string;
        };
        /** @enum {string} */
        ImportLocationSource: "file" | "savedPlace" | "addressSearch";
        /** @description `lat` and `lon` are present only for a certain location; `candidates` holds the uncertain ones. `placeId` names the existing place that the row matched. */
        ImportPreviewRow: {
            /** @description The row as a spreadsheet numbers it, from 1. */
            rowNumber: number;
            name: string;
            address: string;
            lat?: components["schemas"]["Latitude"];
            lon?: components["schemas"]["Longitude"];
            locationSource?: components["schemas"]["ImportLocationSource"];
            placeId?: components["schemas"]["Id"];
            radiusM?: number;
            contactPhone: string;
            notes: string;
            workerName?: string;
            membershipId?: components["schemas"]["Id"];
            dueTime?: components["schemas"]["LocalTime"];
            errors: components["schemas"]["ImportError"][];
            candidates: components["schemas"]["AddressMatch"][];
        };
        ImportPreview: {
            columns: components["schemas"]["ImportColumn"][];
            rows: components["schemas"]["ImportPreviewRow"][];
            hasSwappedCoordinates: boolean;
        };
        /** @description `notes` become a place's access notes or a stop's instructions. Stops need `membershipId`. */
        ImportRow: {
            name: components["schemas"]["Name"];
            address: components["schemas"]["StreetAddress"];
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            placeId?: components["schemas"]["Id"];
            radiusM?: components["schemas"]["RadiusM"];
            contactPhone?: components["schemas"]["PhoneNumber"];
            notes?: components["schemas"]["Note"];
            membershipId?: components["schemas"]["Id"];
            dueTime?: components["schemas"]["LocalTime"];
        };
        /** @description Stops need `date`. A stop without `dueTime` gets one estimated from `startTime`, 09:00 by default. `optimizeOrder` applies the best order to each worker's open stops. */
        ImportConfirmation: {
            kind: components["schemas"]["ImportKind"];
            rows: components["schemas"]["ImportRow"][];
            date?: components["schemas"]["Date"];
            startTime?: components["schemas"]["LocalTime"];
            optimizeOrder?: boolean;
        };
        ImportResult: {
            createdPlaceCount: number;
            createdStopCount: number;
            duplicateRowCount: number;
            notifiedWorkerCount: number;
            /** @description The straight-line distance that `optimizeOrder` saved. */
            savedDistanceM: number;
        };
    };
    responses: {
        /** @description An error. */
        ErrorResponse: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
    };
    parameters: {
        MembershipId: components["schemas"]["Id"];
        ShiftId: components["schemas"]["Id"];
        PlaceId: components["schemas"]["Id"];
        StopId: components["schemas"]["Id"];
        ItineraryDate: components["schemas"]["Date"];
        FromDate: components["schemas"]["Date"];
        /** @description Inclusive. The range is at most 366 days. */
        ToDate: components["schemas"]["Date"];
        /** @description The `nextCursor` of the previous page. */
        Cursor: string;
        /** @description Words to match, ignoring accents and case. */
        SearchQuery: string;
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type Id = components['schemas']['Id'];
export type Date = components['schemas']['Date'];
export type Timestamp = components['schemas']['Timestamp'];
export type LocalTime = components['schemas']['LocalTime'];
export type Latitude = components['schemas']['Latitude'];
export type Longitude = components['schemas']['Longitude'];
export type Name = components['schemas']['Name'];
export type EmailAddress = components['schemas']['EmailAddress'];
export type TimeZoneName = components['schemas']['TimeZoneName'];
export type StreetAddress = components['schemas']['StreetAddress'];
export type PhoneNumber = components['schemas']['PhoneNumber'];
export type Note = components['schemas']['Note'];
export type CorrectionReason = components['schemas']['CorrectionReason'];
export type RadiusM = components['schemas']['RadiusM'];
export type SupportSubject = components['schemas']['SupportSubject'];
export type SupportBody = components['schemas']['SupportBody'];
export type Coordinate = components['schemas']['Coordinate'];
export type HealthStatus = components['schemas']['HealthStatus'];
export type Problem = components['schemas']['Problem'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type SignInCodeRequest = components['schemas']['SignInCodeRequest'];
export type SignInCodeVerification = components['schemas']['SignInCodeVerification'];
export type SessionToken = components['schemas']['SessionToken'];
export type ClientPlatform = components['schemas']['ClientPlatform'];
export type AuthProvider = components['schemas']['AuthProvider'];
export type AuthProviderList = components['schemas']['AuthProviderList'];
export type AuthNonce = components['schemas']['AuthNonce'];
export type ProviderTokenVerification = components['schemas']['ProviderTokenVerification'];
export type Language = components['schemas']['Language'];
export type DistanceUnit = components['schemas']['DistanceUnit'];
export type Role = components['schemas']['Role'];
export type MembershipStatus = components['schemas']['MembershipStatus'];
export type User = components['schemas']['User'];
export type Membership = components['schemas']['Membership'];
export type Company = components['schemas']['Company'];
export type Account = components['schemas']['Account'];
export type AccountUpdate = components['schemas']['AccountUpdate'];
export type PushTokenUpdate = components['schemas']['PushTokenUpdate'];
export type CompanyInput = components['schemas']['CompanyInput'];
export type CompanyUpdate = components['schemas']['CompanyUpdate'];
export type JoinRequest = components['schemas']['JoinRequest'];
export type InviteInput = components['schemas']['InviteInput'];
export type Invite = components['schemas']['Invite'];
export type MemberPage = components['schemas']['MemberPage'];
export type Plan = components['schemas']['Plan'];
export type Feature = components['schemas']['Feature'];
export type PlanLimits = components['schemas']['PlanLimits'];
export type PlanDefinition = components['schemas']['PlanDefinition'];
export type PlanList = components['schemas']['PlanList'];
export type PurchaseInput = components['schemas']['PurchaseInput'];
export type UpgradeRequest = components['schemas']['UpgradeRequest'];
export type SupportTicketInput = components['schemas']['SupportTicketInput'];
export type SupportTicket = components['schemas']['SupportTicket'];
export type ShiftState = components['schemas']['ShiftState'];
export type ShiftEndReason = components['schemas']['ShiftEndReason'];
export type ShiftBreak = components['schemas']['ShiftBreak'];
export type Shift = components['schemas']['Shift'];
export type LatestShift = components['schemas']['LatestShift'];
export type ShiftStart = components['schemas']['ShiftStart'];
export type ShiftEnd = components['schemas']['ShiftEnd'];
export type ShiftPause = components['schemas']['ShiftPause'];
export type ShiftResume = components['schemas']['ShiftResume'];
export type LocationPoint = components['schemas']['LocationPoint'];
export type PointList = components['schemas']['PointList'];
export type PointInput = components['schemas']['PointInput'];
export type LocationPermission = components['schemas']['LocationPermission'];
export type DeviceStatus = components['schemas']['DeviceStatus'];
export type InterruptionCause = components['schemas']['InterruptionCause'];
export type PointBatch = components['schemas']['PointBatch'];
export type PointRejectionReason = components['schemas']['PointRejectionReason'];
export type RejectedPoint = components['schemas']['RejectedPoint'];
export type PointBatchResult = components['schemas']['PointBatchResult'];
export type WorkerStatus = components['schemas']['WorkerStatus'];
export type PlaceVisit = components['schemas']['PlaceVisit'];
export type MapWorker = components['schemas']['MapWorker'];
export type MapSnapshot = components['schemas']['MapSnapshot'];
export type ServerEvent = components['schemas']['ServerEvent'];
export type PositionEvent = components['schemas']['PositionEvent'];
export type ChangeEvent = components['schemas']['ChangeEvent'];
export type ChangeType = components['schemas']['ChangeType'];
export type TrackPoint = components['schemas']['TrackPoint'];
export type TrackSegment = components['schemas']['TrackSegment'];
export type TrackGap = components['schemas']['TrackGap'];
export type History = components['schemas']['History'];
export type ExportFormat = components['schemas']['ExportFormat'];
export type TimesheetRow = components['schemas']['TimesheetRow'];
export type TimesheetList = components['schemas']['TimesheetList'];
export type MemberTimesheet = components['schemas']['MemberTimesheet'];
export type ShiftCorrection = components['schemas']['ShiftCorrection'];
export type ShiftCorrectionInput = components['schemas']['ShiftCorrectionInput'];
export type ManualShiftInput = components['schemas']['ManualShiftInput'];
export type AlertType = components['schemas']['AlertType'];
export type AlertCategory = components['schemas']['AlertCategory'];
export type Alert = components['schemas']['Alert'];
export type AlertPage = components['schemas']['AlertPage'];
export type UnreadAlertCounts = components['schemas']['UnreadAlertCounts'];
export type AlertSelection = components['schemas']['AlertSelection'];
export type NotificationType = components['schemas']['NotificationType'];
export type Notification = components['schemas']['Notification'];
export type NotificationList = components['schemas']['NotificationList'];
export type NotificationSelection = components['schemas']['NotificationSelection'];
export type Place = components['schemas']['Place'];
export type PlaceInput = components['schemas']['PlaceInput'];
export type PlaceUpdate = components['schemas']['PlaceUpdate'];
export type PlacePage = components['schemas']['PlacePage'];
export type AddressKind = components['schemas']['AddressKind'];
export type AddressMatch = components['schemas']['AddressMatch'];
export type AddressList = components['schemas']['AddressList'];
export type StopState = components['schemas']['StopState'];
export type StopFailureReason = components['schemas']['StopFailureReason'];
export type Stop = components['schemas']['Stop'];
export type Itinerary = components['schemas']['Itinerary'];
export type StopInput = components['schemas']['StopInput'];
export type StopInputList = components['schemas']['StopInputList'];
export type ItineraryInput = components['schemas']['ItineraryInput'];
export type ItineraryProgress = components['schemas']['ItineraryProgress'];
export type ItinerarySummary = components['schemas']['ItinerarySummary'];
export type ItinerarySummaryList = components['schemas']['ItinerarySummaryList'];
export type Weekdays = components['schemas']['Weekdays'];
export type Recurrence = components['schemas']['Recurrence'];
export type CopyDateList = components['schemas']['CopyDateList'];
export type ItineraryCopyRequest = components['schemas']['ItineraryCopyRequest'];
export type ItineraryCopyResult = components['schemas']['ItineraryCopyResult'];
export type StopTransfer = components['schemas']['StopTransfer'];
export type DraftStop = components['schemas']['DraftStop'];
export type ItineraryDraft = components['schemas']['ItineraryDraft'];
export type RouteCost = components['schemas']['RouteCost'];
export type StopOrder = components['schemas']['StopOrder'];
export type DueTimeEstimate = components['schemas']['DueTimeEstimate'];
export type StopCompletion = components['schemas']['StopCompletion'];
export type StopFailure = components['schemas']['StopFailure'];
export type StopNoteUpdate = components['schemas']['StopNoteUpdate'];
export type ImportKind = components['schemas']['ImportKind'];
export type ImportEncoding = components['schemas']['ImportEncoding'];
export type ImportField = components['schemas']['ImportField'];
export type ImportColumn = components['schemas']['ImportColumn'];
export type ImportErrorCode = components['schemas']['ImportErrorCode'];
export type ImportError = components['schemas']['ImportError'];
export type ImportLocationSource = components['schemas']['ImportLocationSource'];
export type ImportPreviewRow = components['schemas']['ImportPreviewRow'];
export type ImportPreview = components['schemas']['ImportPreview'];
export type ImportRow = components['schemas']['ImportRow'];
export type ImportConfirmation = components['schemas']['ImportConfirmation'];
export type ImportResult = components['schemas']['ImportResult'];
export type ResponseErrorResponse = components['responses']['ErrorResponse'];
export type ParameterMembershipId = components['parameters']['MembershipId'];
export type ParameterShiftId = components['parameters']['ShiftId'];
export type ParameterPlaceId = components['parameters']['PlaceId'];
export type ParameterStopId = components['parameters']['StopId'];
export type ParameterItineraryDate = components['parameters']['ItineraryDate'];
export type ParameterFromDate = components['parameters']['FromDate'];
export type ParameterToDate = components['parameters']['ToDate'];
export type ParameterCursor = components['parameters']['Cursor'];
export type ParameterSearchQuery = components['parameters']['SearchQuery'];
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthStatus"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    getReadiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthStatus"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    sendSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInCodeRequest"];
            };
        };
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    verifySignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInCodeVerification"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionToken"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    listAuthProviders: {
        parameters: {
            query: {
                platform: components["schemas"]["ClientPlatform"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthProviderList"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    createNonce: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthNonce"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    verifyProviderToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProviderTokenVerification"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionToken"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    deleteSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    deleteAccount: {
        parameters: {
            query?: {
                /** @description Also deletes the company, if the user is its last admin. */
                deleteCompany?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    updateAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountUpdate"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    setPushToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushTokenUpdate"];
            };
        };
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    leaveCompany: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    createCompany: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CompanyInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    updateCompany: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CompanyUpdate"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Company"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    joinCompany: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["JoinRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    createInvite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invite"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    listMembers: {
        parameters: {
            query?: {
                /** @description Words to match, ignoring accents and case. */
                query?: components["parameters"]["SearchQuery"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberPage"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    removeMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                membershipId: components["parameters"]["MembershipId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    listPlans: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlanList"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    recordPurchase: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PurchaseInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Company"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    requestUpgrade: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpgradeRequest"];
            };
        };
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    createSupportTicket: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SupportTicketInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SupportTicket"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    startShift: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ShiftStart"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Shift"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    getLatestShift: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LatestShift"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    endShift: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shiftId: components["parameters"]["ShiftId"];
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ShiftEnd"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Shift"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    pauseShift: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shiftId: components["parameters"]["ShiftId"];
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ShiftPause"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Shift"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    resumeShift: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shiftId: components["parameters"]["ShiftId"];
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ShiftResume"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Shift"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    listShiftPoints: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shiftId: components["parameters"]["ShiftId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PointList"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    ingestPointBatch: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PointBatch"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PointBatchResult"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    getMap: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MapSnapshot"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    getMapWorker: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                membershipId: components["parameters"]["MembershipId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MapWorker"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    subscribeEvents: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The connection is upgraded. */
            101: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    getHistory: {
        parameters: {
            query: {
                membershipId: components["schemas"]["Id"];
                date: components["schemas"]["Date"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["History"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    listTimesheets: {
        parameters: {
            query: {
                from: components["parameters"]["FromDate"];
                /** @description Inclusive. The range is at most 366 days. */
                to: components["parameters"]["ToDate"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimesheetList"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    exportTimesheets: {
        parameters: {
            query: {
                from: components["parameters"]["FromDate"];
                /** @description Inclusive. The range is at most 366 days. */
                to: components["parameters"]["ToDate"];
                format: components["schemas"]["ExportFormat"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file. */
            200: {
                headers: {
                    "Content-Disposition": string;
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    getMemberTimesheet: {
        parameters: {
            query: {
                from: components["parameters"]["FromDate"];
                /** @description Inclusive. The range is at most 366 days. */
                to: components["parameters"]["ToDate"];
            };
            header?: never;
            path: {
                membershipId: components["parameters"]["MembershipId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberTimesheet"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    addShift: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                membershipId: components["parameters"]["MembershipId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ManualShiftInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Shift"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    correctShift: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shiftId: components["parameters"]["ShiftId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShiftCorrectionInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Shift"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    listAlerts: {
        parameters: {
            query?: {
                category?: components["schemas"]["AlertCategory"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlertPage"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    countUnreadAlerts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadAlertCounts"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    markAlertsRead: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AlertSelection"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadAlertCounts"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    listNotifications: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationList"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    acknowledgeNotifications: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NotificationSelection"];
            };
        };
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    listPlaces: {
        parameters: {
            query?: {
                /** @description Words to match, ignoring accents and case. */
                query?: components["parameters"]["SearchQuery"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                south?: components["schemas"]["Latitude"];
                west?: components["schemas"]["Longitude"];
                north?: components["schemas"]["Latitude"];
                east?: components["schemas"]["Longitude"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlacePage"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    createPlace: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PlaceInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Place"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    getPlace: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                placeId: components["parameters"]["PlaceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Place"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    archivePlace: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                placeId: components["parameters"]["PlaceId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    updatePlace: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                placeId: components["parameters"]["PlaceId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PlaceUpdate"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Place"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    searchAddresses: {
        parameters: {
            query: {
                query: string;
                lat?: components["schemas"]["Latitude"];
                lon?: components["schemas"]["Longitude"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AddressList"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    listItineraries: {
        parameters: {
            query: {
                date: components["schemas"]["Date"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItinerarySummaryList"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    getItinerary: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                membershipId: components["parameters"]["MembershipId"];
                date: components["parameters"]["ItineraryDate"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Itinerary"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    saveItinerary: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                membershipId: components["parameters"]["MembershipId"];
                date: components["parameters"]["ItineraryDate"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ItineraryInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Itinerary"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    copyItinerary: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                membershipId: components["parameters"]["MembershipId"];
                date: components["parameters"]["ItineraryDate"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ItineraryCopyRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItineraryCopyResult"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    setItineraryRecurrence: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                membershipId: components["parameters"]["MembershipId"];
                date: components["parameters"]["ItineraryDate"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Recurrence"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Itinerary"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    transferStops: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                membershipId: components["parameters"]["MembershipId"];
                date: components["parameters"]["ItineraryDate"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StopTransfer"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Itinerary"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    optimizeStopOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                membershipId: components["parameters"]["MembershipId"];
                date: components["parameters"]["ItineraryDate"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ItineraryDraft"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StopOrder"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    estimateDueTimes: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                membershipId: components["parameters"]["MembershipId"];
                date: components["parameters"]["ItineraryDate"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ItineraryDraft"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DueTimeEstimate"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    completeStop: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                stopId: components["parameters"]["StopId"];
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["StopCompletion"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Stop"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    failStop: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                stopId: components["parameters"]["StopId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StopFailure"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Stop"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    reopenStop: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                stopId: components["parameters"]["StopId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Stop"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    setStopNote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                stopId: components["parameters"]["StopId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StopNoteUpdate"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Stop"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    getStopPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                stopId: components["parameters"]["StopId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The photo. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    uploadStopPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                stopId: components["parameters"]["StopId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "image/jpeg": string;
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Stop"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    previewImport: {
        parameters: {
            query: {
                kind: components["schemas"]["ImportKind"];
                encoding?: components["schemas"]["ImportEncoding"];
                /** @description The field of each column, in order. Replaces header recognition. */
                fields?: components["schemas"]["ImportField"][];
                /** @description Reads the latitude column as longitude, and the reverse. */
                swapCoordinates?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "*/*": string;
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportPreview"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
    confirmImport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ImportConfirmation"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            default: components["responses"]["ErrorResponse"];
        };
    };
}
