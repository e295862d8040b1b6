import {AUTH_ROUTES} from './authRoutes';
import type {FakeServer} from './FakeServer';
import {MEMBER_ROUTES} from './memberRoutes';
import {
  createErrorResponse,
  type FakeRequest,
  type FakeResponse,
} from './messages';

const PATH_ID = /(?<=\/(?:lessons|exports)\/).+/;

export function routeRequest(
  server: FakeServer,
  request: FakeRequest,
): FakeResponse {
  const body = request.body as never;
  if (request.route in AUTH_ROUTES) {
    return AUTH_ROUTES[request.route](server, body);
  }
  const account = server.accountsByToken.get(request.token);
  if (!account) {
    return createErrorResponse(401, 'invalid_session');
  }
  if (!server.accounts.has(account)) {
    return createErrorResponse(401, 'account_deleted');
  }
  const pathId = request.route.match(PATH_ID)?.[0];
  const handleRoute = MEMBER_ROUTES[request.route.replace(PATH_ID, '{id}')];
  return handleRoute({server, account, token: request.token, pathId}, body);
}
