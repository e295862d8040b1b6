import type {ErrorBody} from '../../../src/types/api';

export interface FakeRequest {
  /** The method and path, such as `POST /sync`. */
  route: string;
  token: string;
  query: unknown;
  body: unknown;
}

export interface FakeResponse {
  status: number;
  /** An object is sent as JSON, and a string as it is. */
  body?: object | string;
  headers?: Record<string, string>;
}

export function createErrorResponse(
  status: number,
  code: ErrorBody['code'],
  fieldErrors?: ErrorBody['fieldErrors'],
): FakeResponse {
  return {status, body: {code, message: code, fieldErrors}};
}
