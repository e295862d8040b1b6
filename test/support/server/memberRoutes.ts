import type {RequestBody, User} from '../../../src/types/api';
import {LESSON_BODY} from '../content';
import {createAssessment} from '../factories';
import type {FakeAccount, FakeServer} from './FakeServer';
import {createErrorResponse, type FakeResponse} from './messages';
import {getChanges, pushMutations} from './syncRoutes';

const EXPORT_URL = 'https://files.test/export.zip';

interface RouteContext {
  server: FakeServer;
  account: FakeAccount;
  token: string;
  pathId: string | undefined;
}

type MemberRoute = (context: RouteContext, body: never) => FakeResponse;

function updateUser(account: FakeAccount, fields: Partial<User>): FakeResponse {
  const user = {...account.snapshot.user, ...fields};
  account.snapshot = {...account.snapshot, user};
  return {status: 200, body: user};
}

export const MEMBER_ROUTES: Record<string, MemberRoute> = {
  'POST /auth/logout': ({server, token}) => {
    server.accountsByToken.delete(token);
    return {status: 204};
  },

  'GET /content': ({server}) => ({status: 200, body: server.content}),

  'GET /lessons/{id}': ({server, pathId}) => {
    const lesson = server.content.lessons.find(({id}) => id === pathId);
    return {status: 200, body: {...lesson, body: LESSON_BODY}};
  },

  'GET /sync': ({server, account}) => ({
    status: 200,
    body: getChanges(server, account),
  }),

  'POST /sync': ({server, account}, body: RequestBody<'/sync'>) => ({
    status: 200,
    body: pushMutations(server, account, body.mutations),
  }),

  'POST /assessments': (
    {server, account},
    body: RequestBody<'/assessments'>,
  ) => {
    const takenAt = new Date(server.clock.getTime()).toISOString();
    const assessment = createAssessment({
      ...server.assessmentResult,
      ...body,
      takenAt,
    });
    const assessments = new Map(account.snapshot.assessments).set(
      body.id,
      assessment,
    );
    account.snapshot = {...account.snapshot, assessments};
    return {status: 201, body: assessment};
  },

  'POST /entitlement/verify': (
    {account},
    body: RequestBody<'/entitlement/verify'>,
  ) =>
    updateUser(account, {
      entitlement: 'active',
      entitlementEndsAt: JSON.parse(body.receipt).expiresAt,
    }),

  'POST /devices': () => ({status: 204}),

  'POST /account/password': (
    {account},
    body: RequestBody<'/account/password'>,
  ) => {
    if (body.currentPassword !== account.password) {
      return createErrorResponse(422, 'incorrect_password');
    }
    account.password = body.newPassword;
    return {status: 204};
  },

  'POST /account/email': ({account}, body: RequestBody<'/account/email'>) =>
    body.password === account.password
      ? updateUser(account, {email: body.email.toLowerCase()})
      : createErrorResponse(422, 'incorrect_password'),

  'POST /account/exports': () => ({
    status: 202,
    body: {id: 'export-1', status: 'pending'},
  }),

  'GET /account/exports/{id}': ({server, pathId}) => {
    const status = server.exportStatus;
    const downloadUrl = status === 'ready' ? EXPORT_URL : null;
    return {status: 200, body: {id: pathId, status, downloadUrl}};
  },

  'POST /account/delete': ({server, account}) => {
    server.accounts.delete(account);
    return {status: 202};
  },
};
