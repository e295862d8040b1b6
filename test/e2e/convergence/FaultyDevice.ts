import axios, {type AxiosAdapter} from 'axios';
import type {Login} from '../../../dev/demoAccounts';
import {FakeBilling} from '../../../dev/FakeBilling';
import {FakePush} from '../../../dev/FakePush';
import {addClockHeader} from '../../../dev/shell/simulatedServices';
import {createHttpClient} from '../../../src/services/api/httpClient';
import type {Clock} from '../../../src/services/device';
import {
  FakeCredentialStore,
  FakeLocale,
  FakeStorage,
} from '../../support/fakeDevice';
import {HeadlessApp} from '../../support/HeadlessApp';
import {API_URL} from '../support/constants';
import type {NetworkFault} from './schedules';

const sendRequest = axios.getAdapter('http');

/** The app's sync code, connected to the real server through injected faults. */
export class FaultyDevice {
  readonly storage = new FakeStorage();
  readonly app: HeadlessApp;
  /** Applies to every `/sync` request while it is set. */
  networkFault: NetworkFault | null = null;

  private readonly adapter: AxiosAdapter = async config => {
    const response = {
      statusText: '',
      headers: {},
      data: '<html></html>',
      config,
    };
    switch (config.url === '/sync' ? this.networkFault : null) {
      case 'droppedRequest':
        throw new Error('Request dropped');
      case 'lostResponse':
        await sendRequest(config);
        throw new Error('Response lost');
      case 'duplicateRequest':
        return (
          await Promise.all([sendRequest(config), sendRequest(config)])
        )[1];
      case 'status500':
        return {...response, status: 500};
      case 'status401':
        return {...response, status: 401};
      case 'portalPage':
        return {...response, status: 200};
      case null:
        return sendRequest(config);
    }
  };

  constructor(clock: Clock) {
    const httpClient = createHttpClient({
      baseURL: API_URL,
      adapter: this.adapter,
    });
    addClockHeader(httpClient, clock);
    const credentialStore = new FakeCredentialStore();
    this.app = new HeadlessApp({
      billing: new FakeBilling({clock, credentialStore, storage: this.storage}),
      clock,
      credentialStore,
      httpClient,
      locale: new FakeLocale(),
      push: new FakePush(clock),
      storage: this.storage,
    });
  }

  async signIn(login: Login) {
    this.networkFault = null;
    await this.app.sessionManager.signIn(login);
    await this.app.session.syncEngine.syncNow();
  }

  /** Waits for the running sync and one more, whether or not they succeed. */
  async attemptSync() {
    if (this.app.isSignedIn) {
      await this.app.session.syncEngine.syncNow().catch(() => {});
    }
    // A 401 ends the session in promise callbacks, which all run before this.
    await new Promise(setImmediate);
  }

  /** Ends the session with a 401, which keeps the queue. */
  async expireSession() {
    this.networkFault = 'status401';
    await this.attemptSync();
  }
}
