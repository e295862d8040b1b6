import axios, {
  type AxiosAdapter,
  type AxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import * as v from 'valibot';
import type {ErrorBody} from '../../types/api';
import {ApiError} from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

const errorBodySchema = v.object({code: v.string(), message: v.string()});

/** axios's `timeout` option behaves differently on each platform. */
function addTimeout(adapter: AxiosAdapter): AxiosAdapter {
  return async config => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await adapter({...config, signal: controller.signal});
    } finally {
      clearTimeout(timer);
    }
  };
}

function createResponseError({status, data, headers}: AxiosResponse): ApiError {
  const retryAfterMs = Number(headers['retry-after']) * 1000 || undefined;
  if (!v.is(errorBodySchema, data)) {
    const message = `Response with status ${status} has no JSON body`;
    return new ApiError('invalid_response', message, {status, retryAfterMs});
  }
  const {code, message, fieldErrors} = data as ErrorBody;
  return new ApiError(code, message, {status, fieldErrors, retryAfterMs});
}

function checkResponse(response: AxiosResponse): AxiosResponse {
  // A captive portal answers every request with status 200 and an HTML page.
  const isPortalPage =
    response.status === 200 && typeof response.data !== 'object';
  if (response.status >= 300 || isPortalPage) {
    throw createResponseError(response);
  }
  return response;
}

function throwUnreachableError(error: AxiosError): never {
  throw new ApiError(
    'unreachable',
    `Request got no response: ${error.message}`,
  );
}

interface HttpClientOptions {
  baseURL: string;
  adapter?: AxiosAdapter;
}

/** Returns an axios instance whose requests only reject with `ApiError`. */
export function createHttpClient({
  baseURL,
  adapter = axios.getAdapter(axios.defaults.adapter),
}: HttpClientOptions): AxiosInstance {
  const httpClient = axios.create({
    baseURL,
    adapter: addTimeout(adapter),
    validateStatus: null,
  });
  httpClient.interceptors.response.use(checkResponse, throwUnreachableError);
  return httpClient;
}

export function getResponseData<Data>(response: AxiosResponse<Data>): Data {
  return response.data;
}
