import {randomUUID} from 'node:crypto';
import axios, {type AxiosInstance} from 'axios';
import {
  createDemoAccount,
  createSession,
  type DemoProfile,
  type Login,
} from '../../../dev/demoAccounts';
import {addClockHeader} from '../../../dev/shell/simulatedServices';
import {createHttpClient} from '../../../src/services/api/httpClient';
import {
  createMemberApi,
  type MemberApi,
} from '../../../src/services/api/memberApi';
import type {MutationInput, Question} from '../../../src/types/api';
import {API_URL, TIMEZONE} from './constants';
import type {TestClock} from './TestClock';

/** An account with a session of its own, for calling the API outside the app. */
export class Member {
  readonly api: MemberApi;
  private readonly httpClient = createHttpClient({baseURL: API_URL});

  constructor(
    readonly login: Login,
    token: string,
    private readonly clock: TestClock,
  ) {
    addClockHeader(this.httpClient, clock);
    this.api = createMemberApi(this.httpClient, token, () => {});
  }

  /** Returns all of the account's records on the server. */
  fetchSnapshot() {
    return this.api.sync.pullChanges(undefined);
  }

  async fetchMail(recipient = this.login.email) {
    const {data} = await this.httpClient.get<
      Array<{subject: string; body: string}>
    >('/dev/mail', {params: {to: recipient}});
    return data;
  }

  /** Applies `input` at the clock's time, and throws if it is rejected. */
  async pushMutation(input: MutationInput): Promise<void> {
    const mutation = {
      ...input,
      id: randomUUID(),
      occurredAt: new Date(this.clock.getTime()).toISOString(),
      timezone: TIMEZONE,
    };
    const {results} = await this.api.sync.pushMutations({
      mutations: [mutation],
    });
    if (results[0]?.status !== 'applied') {
      throw new Error(
        `Mutation ${input.type} was rejected: ${results[0]?.code}`,
      );
    }
  }

  /** `getScore` returns 0 (least positive) to 4, for reversed questions too. */
  async submitAssessment(getScore: (question: Question) => number) {
    const {questions} = await this.api.content.getContent();
    const answers = questions.map(question => {
      const score = getScore(question);
      return {
        questionId: question.id,
        value: question.reverse ? 5 - score : score + 1,
      };
    });
    return this.api.assessments.submitAnswers({id: randomUUID(), answers});
  }
}

/** Has no timeout, because generating years of demo history is slow. */
function createSetupHttpClient(clock: TestClock): AxiosInstance {
  const httpClient = axios.create({baseURL: API_URL});
  addClockHeader(httpClient, clock);
  return httpClient;
}

export async function signInMember(login: Login, clock: TestClock) {
  const {token} = await createSession(createSetupHttpClient(clock), login);
  return new Member(login, token, clock);
}

export async function createDemoMember(profile: DemoProfile, clock: TestClock) {
  const httpClient = createSetupHttpClient(clock);
  const login = await createDemoAccount(httpClient, profile, TIMEZONE);
  return signInMember(login, clock);
}
