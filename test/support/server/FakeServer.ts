import type {AxiosAdapter} from 'axios';
import {v4 as createUuid} from 'uuid';
import type {Snapshot} from '../../../src/domain/snapshot';
import {createHttpClient} from '../../../src/services/api/httpClient';
import type {Clock} from '../../../src/services/device';
import type {
  Assessment,
  Changes,
  DataExport,
  ErrorBody,
  RejectionCode,
  Session,
} from '../../../src/types/api';
import {createContent} from '../content';
import {createSnapshot} from '../factories';
import {
  createErrorResponse,
  type FakeRequest,
  type FakeResponse,
} from './messages';
import {routeRequest} from './routes';

export const PASSWORD = 'granite meadow lantern';

export interface FakeAccount {
  password: string;
  snapshot: Snapshot;
  appliedMutationIds: Set<string>;
}

type Interceptor = (
  handleRequest: () => FakeResponse,
) => FakeResponse | Promise<FakeResponse>;

/**
 * The API in memory, behind an axios adapter. It stores records but calculates
 * no scores or schedules: a test supplies those.
 */
export class FakeServer {
  readonly accounts = new Set<FakeAccount>();
  readonly accountsByToken = new Map<string, FakeAccount>();
  readonly requests: FakeRequest[] = [];
  isOffline = false;
  content = createContent();
  /** The scores and stage that `POST /assessments` returns. */
  assessmentResult: Partial<Assessment> = {};
  /** While set, `POST /sync` rejects every mutation with this code. */
  rejectionCode: RejectionCode | null = null;
  exportStatus: DataExport['status'] = 'ready';
  private readonly interceptors = new Map<string, Interceptor>();

  constructor(readonly clock: Clock) {}

  addAccount(records: Partial<Changes> = {}, password = PASSWORD): FakeAccount {
    const snapshot = createSnapshot(records);
    const account = {password, snapshot, appliedMutationIds: new Set<string>()};
    this.accounts.add(account);
    return account;
  }

  findAccount(email: string): FakeAccount | undefined {
    return [...this.accounts].find(
      ({snapshot}) => snapshot.user.email === email.toLowerCase(),
    );
  }

  createSession(account: FakeAccount): Session {
    const token = createUuid();
    this.accountsByToken.set(token, account);
    return {token, user: account.snapshot.user};
  }

  revokeSessions() {
    this.accountsByToken.clear();
  }

  /** `route` is a method and path, such as `POST /sync`. */
  getRequests(route: string): FakeRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  /** If `interceptor` throws, the client sees a dropped connection. */
  interceptNextRequest(route: string, interceptor: Interceptor) {
    this.interceptors.set(route, interceptor);
  }

  failNextRequest(route: string, status: number, code: ErrorBody['code']) {
    this.interceptNextRequest(route, () => createErrorResponse(status, code));
  }

  /** Leaves the next request unanswered until the returned function is called. */
  suspendNextRequest(route: string): () => void {
    let resumeRequest = () => {};
    const resumed = new Promise<void>(resolve => (resumeRequest = resolve));
    this.interceptNextRequest(route, handleRequest =>
      resumed.then(handleRequest),
    );
    return resumeRequest;
  }

  createHttpClient() {
    return createHttpClient({
      baseURL: 'https://api.test',
      adapter: this.adapter,
    });
  }

  private readonly adapter: AxiosAdapter = config =>
    new Promise((resolve, reject) => {
      config.signal?.addEventListener?.('abort', () =>
        reject(new Error('Aborted')),
      );
      this.receiveRequest({
        route: `${config.method?.toUpperCase()} ${config.url}`,
        token: String(config.headers.Authorization).replace('Bearer ', ''),
        query: config.params,
        body: config.data && JSON.parse(config.data),
      }).then(({status, body, headers = {}}) => {
        const data = typeof body === 'object' ? JSON.stringify(body) : body;
        resolve({status, statusText: '', data, headers, config});
      }, reject);
    });

  private async receiveRequest(request: FakeRequest): Promise<FakeResponse> {
    if (this.isOffline) {
      throw new Error('Network Error');
    }
    this.requests.push(request);
    const handleRequest = () => routeRequest(this, request);
    const interceptor = this.interceptors.get(request.route);
    this.interceptors.delete(request.route);
    return interceptor ? interceptor(handleRequest) : handleRequest();
  }
}
