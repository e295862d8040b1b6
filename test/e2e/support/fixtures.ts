import {test as base, expect, type BrowserContext} from '@playwright/test';
import type {DemoProfile} from '../../../dev/demoAccounts';
import {Device} from './Device';
import {createDemoMember, type Member} from './Member';
import {TestClock} from './TestClock';

interface Fixtures {
  clock: TestClock;
  /** The device whose screen is the `page` fixture. */
  device: Device;
  /** Returns another device, with storage of its own. */
  createDevice(): Promise<Device>;
  /** Creates an account at the clock's time without opening the app. */
  createMember(profile: DemoProfile): Promise<Member>;
  /** Uncaught errors of all devices. The test fails unless it ends empty. */
  pageErrors: Error[];
}

export const test = base.extend<Fixtures>({
  clock: ({}, provide) => provide(new TestClock()),

  pageErrors: async ({}, provide) => {
    const pageErrors: Error[] = [];
    await provide(pageErrors);
    const stackTraces = pageErrors.map(error => error.stack || error.message);
    expect(stackTraces, 'Uncaught page errors').toEqual([]);
  },

  device: async ({page, clock, pageErrors}, provide) => {
    page.on('pageerror', error => pageErrors.push(error));
    await provide(new Device(page, clock));
  },

  createDevice: async ({browser, clock, pageErrors}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      return new Device(page, clock);
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  createMember: ({clock}, provide) =>
    provide(profile => createDemoMember(profile, clock)),
});

export {expect};
