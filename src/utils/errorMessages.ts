import {ApiError, type ApiErrorCode} from '../services/api/ApiError';
import {StorageError} from '../services/storage/MemberStorage';
import {formatCount} from './formatters';

const DEFAULT_MESSAGE =
  'Something went wrong on our side. Try again in a moment.';

const CONNECTION_MESSAGE =
  'We can’t reach Footing right now. Check your connection and try again.';

const STORAGE_MESSAGE =
  'This phone couldn’t save that. Free up some space and try again.';

const MESSAGES_BY_CODE: Partial<Record<ApiErrorCode, string>> = {
  unreachable: CONNECTION_MESSAGE,
  invalid_response: CONNECTION_MESSAGE,
  email_already_registered: 'There is already an account with this e-mail.',
  invalid_credentials: 'That e-mail and password don’t match an account.',
  incorrect_password: 'That isn’t your current password.',
  invalid_reset_code: 'That code doesn’t match or has expired.',
  retake_not_available: 'Your next assessment isn’t open yet.',
  membership_expired: 'Your membership has ended. Everything you did is saved.',
  invalid_receipt: 'Your app store couldn’t confirm this purchase.',
  receipt_in_use:
    'This subscription belongs to another Footing account. Sign in to that account to use it.',
  store_unavailable:
    'We can’t reach your app store right now. Try again in a moment.',
  validation_failed:
    'We couldn’t use that. Check what you entered and try again.',
};

function getRateLimitMessage({details}: ApiError): string {
  const minuteCount = Math.ceil((details.retryAfterMs ?? 1) / 60_000);
  return `That was a lot of attempts. Try again in ${formatCount(minuteCount, 'minute')}.`;
}

/** Returns the text that a member reads for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof StorageError) {
    return STORAGE_MESSAGE;
  }
  if (!(error instanceof ApiError)) {
    return DEFAULT_MESSAGE;
  }
  if (error.code === 'rate_limited') {
    return getRateLimitMessage(error);
  }
  return MESSAGES_BY_CODE[error.code] ?? DEFAULT_MESSAGE;
}

function getFieldMessage(fieldName: string, serverMessages: string[]): string {
  if (fieldName === 'email') {
    return serverMessages.some(message => message.includes('ASCII'))
      ? 'Use no accents or special characters before the @.'
      : 'Enter an address like you@example.com.';
  }
  return serverMessages.some(message => message.includes('common'))
    ? 'That password is easy to guess. Try a few unrelated words.'
    : 'Check this and try again.';
}

/** Returns the member's text for each request field that the server refused. */
export function getFieldErrorMessages(error: unknown): Record<string, string> {
  const fieldErrors =
    error instanceof ApiError ? error.details.fieldErrors : {};
  return Object.fromEntries(
    Object.entries(fieldErrors ?? {}).map(([fieldName, serverMessages]) => [
      fieldName,
      getFieldMessage(fieldName, serverMessages),
    ]),
  );
}
