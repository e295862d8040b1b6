import type {AxiosInstance, AxiosRequestConfig} from 'axios';
import type {
  Assessment,
  Changes,
  Content,
  DataExport,
  Lesson,
  PushResponse,
  RequestBody,
  User,
} from '../../types/api';
import {ApiError} from './ApiError';
import {getResponseData} from './httpClient';

export type MemberApi = ReturnType<typeof createMemberApi>;

/**
 * Returns the calls of one session. `token` is bound here, not on the shared
 * `httpClient`, so that a late request cannot use another account's token.
 */
export function createMemberApi(
  httpClient: AxiosInstance,
  token: string,
  onUnauthorized: (error: ApiError) => void,
) {
  async function sendRequest<Data>(config: AxiosRequestConfig): Promise<Data> {
    const headers = {Authorization: `Bearer ${token}`};
    try {
      return getResponseData(await httpClient.request({...config, headers}));
    } catch (error) {
      if (error instanceof ApiError && error.details.status === 401) {
        onUnauthorized(error);
      }
      throw error;
    }
  }

  function getJson<Data>(url: string, params?: object): Promise<Data> {
    return sendRequest({method: 'GET', url, params});
  }

  function postJson<Data = void>(url: string, data?: object): Promise<Data> {
    return sendRequest({method: 'POST', url, data});
  }

  return {
    account: {
      signOut: () => postJson('/auth/logout'),
      changePassword: (body: RequestBody<'/account/password'>) =>
        postJson('/account/password', body),
      changeEmail: (body: RequestBody<'/account/email'>) =>
        postJson<User>('/account/email', body),
      createExport: () => postJson<DataExport>('/account/exports'),
      getExport: (exportId: string) =>
        getJson<DataExport>(`/account/exports/${exportId}`),
      requestDeletion: () =>
        postJson('/account/delete', {confirmation: 'DELETE'}),
    },
    assessments: {
      submitAnswers: (body: RequestBody<'/assessments'>) =>
        postJson<Assessment>('/assessments', body),
    },
    content: {
      getContent: () => getJson<Content>('/content'),
      getLesson: (lessonId: string) =>
        getJson<Lesson>(`/lessons/${encodeURIComponent(lessonId)}`),
    },
    devices: {
      registerDevice: (body: RequestBody<'/devices'>) =>
        postJson('/devices', body),
    },
    membership: {
      verifyReceipt: (body: RequestBody<'/entitlement/verify'>) =>
        postJson<User>('/entitlement/verify', body),
    },
    sync: {
      pullChanges: (since: string | undefined) =>
        getJson<Changes>('/sync', {since}),
      pushMutations: (body: RequestBody<'/sync'>) =>
        postJson<PushResponse>('/sync', body),
    },
  };
}
