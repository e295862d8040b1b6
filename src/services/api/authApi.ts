import type {AxiosInstance} from 'axios';
import type {RequestBody, Session} from '../../types/api';
import {getResponseData} from './httpClient';

export type AuthApi = ReturnType<typeof createAuthApi>;

/** Returns the calls that need no session. */
export function createAuthApi(httpClient: AxiosInstance) {
  function postJson<Data = void>(url: string, body: object): Promise<Data> {
    return httpClient.post<Data>(url, body).then(getResponseData);
  }

  return {
    signUp: (body: RequestBody<'/auth/signup'>) =>
      postJson<Session>('/auth/signup', body),
    signIn: (body: RequestBody<'/auth/login'>) =>
      postJson<Session>('/auth/login', body),
    signInWithApple: (body: RequestBody<'/auth/apple'>) =>
      postJson<Session>('/auth/apple', body),
    requestPasswordReset: (body: RequestBody<'/auth/password-reset'>) =>
      postJson('/auth/password-reset', body),
    confirmPasswordReset: (body: RequestBody<'/auth/password-reset/confirm'>) =>
      postJson('/auth/password-reset/confirm', body),
  };
}
