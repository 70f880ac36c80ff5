import type { ErrorCode } from '@/types/api.gen';

/**
 * The server's codes, and two for a request that got no answer from it. `serverUnreachable` covers network errors,
 * timeouts and responses of a proxy or captive portal. `tokenUnavailable` means that secure storage could not be read.
 */
export type ApiErrorCode = ErrorCode | 'serverUnreachable' | 'tokenUnavailable';

/** The serializable form of an ApiError, which is the `error` of every query and mutation. */
export interface ApiFailure {
  code: ApiErrorCode;
  status?: number;
  /** The path of the invalid value, such as `stops.2.dueAt`. */
  field?: string;
  /** The limit that the request exceeded. */
  limit?: number;
  retryAfterMs?: number;
}

const RETRYABLE_CODES: readonly (string | undefined)[] = [
  'serverUnreachable',
  'tokenUnavailable',
  'rateLimited',
  'internalError',
  'serviceUnavailable',
] satisfies ApiErrorCode[];

/** These codes refuse the caller, whatever the request contains. */
const AUTHORIZATION_CODES: readonly ApiErrorCode[] = ['unauthenticated', 'membershipRequired', 'roleForbidden'];

export class ApiError extends Error implements ApiFailure {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly status?: number;
  readonly field?: string;
  readonly limit?: number;
  readonly retryAfterMs?: number;

  // The message omits the problem's `detail`, which can quote user data and would reach crash reports.
  constructor(failure: ApiFailure) {
    super(`API request failed with code ${failure.code} and status ${failure.status ?? 'none'}`);
    this.code = failure.code;
    this.status = failure.status;
    this.field = failure.field;
    this.limit = failure.limit;
    this.retryAfterMs = failure.retryAfterMs;
  }
}

/** Returns the code of an ApiError or ApiFailure, and undefined for a value without one. */
export function getErrorCode(error: unknown): ApiErrorCode | undefined {
  return (error as Partial<ApiFailure> | null | undefined)?.code;
}

/** Whether the same request can succeed later. `unauthenticated` is not retryable: it needs a sign-in first. */
export function isRetryableError(error: unknown): boolean {
  return RETRYABLE_CODES.includes(getErrorCode(error));
}

/** Whether the server refused the request's content, so that repeating it is useless. */
export function isPermanentRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && !isRetryableError(error) && !AUTHORIZATION_CODES.includes(error.code);
}
