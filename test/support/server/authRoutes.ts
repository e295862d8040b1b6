import moment from 'moment-timezone';
import {v4 as createUuid} from 'uuid';
import type {RequestBody, User} from '../../../src/types/api';
import {createUser} from '../factories';
import type {FakeServer} from './FakeServer';
import {createErrorResponse, type FakeResponse} from './messages';

export const RESET_CODE = '123456';

type AuthRoute = (server: FakeServer, body: never) => FakeResponse;

function registerUser(
  server: FakeServer,
  fields: Partial<User>,
  password = '',
) {
  const now = moment.utc(server.clock.getTime());
  const user = createUser({
    id: createUuid(),
    createdAt: now.toISOString(),
    trialEndsAt: now.clone().add(14, 'days').toISOString(),
    ...fields,
  });
  return server.createSession(
    server.addAccount({user, assessments: []}, password),
  );
}

export const AUTH_ROUTES: Record<string, AuthRoute> = {
  'POST /auth/signup': (server, body: RequestBody<'/auth/signup'>) => {
    if (server.findAccount(body.email)) {
      return createErrorResponse(409, 'email_already_registered');
    }
    const fields = {email: body.email.toLowerCase(), timezone: body.timezone};
    return {status: 201, body: registerUser(server, fields, body.password)};
  },

  'POST /auth/login': (server, body: RequestBody<'/auth/login'>) => {
    const account = server.findAccount(body.email);
    return account?.password === body.password
      ? {status: 200, body: server.createSession(account)}
      : createErrorResponse(401, 'invalid_credentials');
  },

  'POST /auth/apple': server => ({
    status: 200,
    body: registerUser(server, {email: null, hasPassword: false}),
  }),

  'POST /auth/password-reset': () => ({status: 202}),

  'POST /auth/password-reset/confirm': (
    server,
    body: RequestBody<'/auth/password-reset/confirm'>,
  ) => {
    const account = server.findAccount(body.email);
    if (!account || body.code !== RESET_CODE) {
      return createErrorResponse(422, 'invalid_reset_code');
    }
    account.password = body.password;
    return {status: 204};
  },
};
