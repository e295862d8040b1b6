import type {ErrorBody} from '../../types/api';

/**
 * The server's codes, plus `unreachable` (no response, or a timeout) and
 * `invalid_response` (a response that is not the API's, such as a portal page).
 */
export type ApiErrorCode =
  ErrorBody['code'] | 'unreachable' | 'invalid_response';

interface ApiErrorDetails {
  status?: number;
  fieldErrors?: ErrorBody['fieldErrors'];
  retryAfterMs?: number;
}

export class ApiError extends Error {
  readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly details: ApiErrorDetails;

  constructor(
    code: ApiErrorCode,
    message: string,
    details: ApiErrorDetails = {},
  ) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
