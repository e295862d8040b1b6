import type {Locator, Page} from '@playwright/test';
import type {DemoProfile} from '../../../dev/demoAccounts';
import type {DevSettings} from '../../../dev/shell/DevSettingsStore';
import type {Reminder} from '../../../src/domain/reminders';
import {createDemoMember, type Member} from './Member';
import type {TestClock} from './TestClock';

/** One installation of the app: a page with its own storage and fakes. */
export class Device {
  /** The URLs that the app asked the system to open. None is loaded. */
  readonly openedUrls: string[] = [];
  /** The banner of a delivered reminder. */
  readonly notification: Locator;

  constructor(
    readonly page: Page,
    private readonly clock: TestClock,
  ) {
    this.notification = page.getByRole('button', {name: /^Notification: /});
  }

  /** Launches the app signed out. Call one `open` method once for each device. */
  async openApp(settings: Partial<DevSettings> = {}): Promise<void> {
    await this.page.exposeFunction('open', (url: string) => {
      this.openedUrls.push(url);
    });
    await this.page.goto('/');
    await this.waitForLaunch();
    await this.updateSettings(settings);

    const synchronizeClock = () =>
      this.updateSettings({clockOffsetMs: this.clock.offsetMs});
    this.clock.addChangeListener(synchronizeClock);
    await synchronizeClock();
  }

  /** Resolves when the session is stored, before the first sync has finished. */
  async openAsMember(
    member: Member,
    settings?: Partial<DevSettings>,
  ): Promise<void> {
    await this.openApp(settings);
    await this.page.evaluate(
      login => window.devEnvironment.signIn(login),
      member.login,
    );
  }

  async openAsDemoMember(
    profile: DemoProfile,
    settings?: Partial<DevSettings>,
  ): Promise<Member> {
    const member = await createDemoMember(profile, this.clock);
    await this.openAsMember(member, settings);
    return member;
  }

  /** Relaunches the app with its storage, session and dev settings intact. */
  async restartApp(): Promise<void> {
    await this.page.reload();
    await this.waitForLaunch();
  }

  async updateSettings(settings: Partial<DevSettings>): Promise<void> {
    await this.page.evaluate(
      changes => window.devEnvironment.settingsStore.updateSettings(changes),
      settings,
    );
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.updateSettings({isOffline});
  }

  async setLifecycleState(state: 'active' | 'background'): Promise<void> {
    await this.page.evaluate(isHidden => {
      Object.defineProperty(document, 'hidden', {
        value: isHidden,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state === 'background');
  }

  getScheduledReminders(): Promise<Reminder[]> {
    return this.page.evaluate(() =>
      window.devEnvironment.fakePush.getScheduledReminders(),
    );
  }

  private async waitForLaunch(): Promise<void> {
    await this.page.locator('#splash').waitFor({state: 'detached'});
  }
}
