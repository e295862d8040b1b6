import type {AxiosInstance} from 'axios';
import {createAuthApi} from '../src/services/api/authApi';
import type {Credentials} from '../src/services/device';

export const DEMO_PROFILES = [
  {profile: 'new', label: 'New'},
  {profile: 'day8', label: 'Day 8'},
  {profile: 'day91', label: 'Day 91'},
  {profile: 'lapsed', label: 'Lapsed'},
  {profile: 'threeYears', label: '3 years'},
  {profile: 'tenYears', label: '10 years'},
] as const;

export type DemoProfile = (typeof DEMO_PROFILES)[number]['profile'];

export interface Login {
  email: string;
  password: string;
}

/** Asks the dev server for a new account with the history of `profile`. */
export async function createDemoAccount(
  httpClient: AxiosInstance,
  profile: DemoProfile,
  timezone: string,
): Promise<Login> {
  const {data} = await httpClient.post<Login>('/dev/demo-accounts', {
    profile,
    timezone,
  });
  return data;
}

export async function createSession(
  httpClient: AxiosInstance,
  login: Login,
): Promise<Credentials> {
  const {token, user} = await createAuthApi(httpClient).signIn(login);
  return {userId: user.id, token};
}
