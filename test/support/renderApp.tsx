import {BottomSheetModal} from '@gorhom/bottom-sheet';
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import App from '../../App';
import type {LifecycleState} from '../../src/services/device';
import {loadInstallationId} from '../../src/services/storage/installation';
import type {Changes} from '../../src/types/api';
import {createFakeServices, type FakeServices} from './createFakeServices';
import {NOW} from './factories';
import {FakeClock} from './fakeDevice';
import {FakeServer} from './server/FakeServer';

export interface TestEnvironment {
  server: FakeServer;
  services: FakeServices;
}

interface RenderOptions {
  now?: string;
  /** Changes the fakes before the app launches. */
  configure?(environment: TestEnvironment): unknown;
}

/** Advances timers and the clock, and renders everything that follows. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp(services: FakeServices) {
  render(<App services={services} />);
  await advanceTime();
}

/** Renders the whole app, signed out, against a new `FakeServer`. */
export async function renderApp({now = NOW, configure}: RenderOptions = {}) {
  const clock = new FakeClock(now);
  const server = new FakeServer(clock);
  const services = createFakeServices(server.createHttpClient(), clock);
  await configure?.({server, services});
  await launchApp(services);
  return {server, services};
}

/** Renders the app signed in to, and synced with, an account with `records`. */
export function renderSignedInApp({
  now,
  configure,
  ...records
}: RenderOptions & Partial<Changes> = {}) {
  return renderApp({
    now,
    async configure({server, services}) {
      const {token, user} = server.createSession(server.addAccount(records));
      await loadInstallationId(services.storage, services.credentialStore);
      await services.credentialStore.writeCredentials({userId: user.id, token});
      await configure?.({server, services});
    },
  });
}

/** Launches the app again with the same storage and keychain. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  await advanceTime();
  await launchApp(services);
}

export async function setLifecycleState(
  services: FakeServices,
  state: LifecycleState,
) {
  await act(async () => services.lifecycle.setState(state));
}

/** Sends the app to the background, and resumes it at `instant` if given. */
export async function resumeApp(services: FakeServices, instant?: string) {
  await setLifecycleState(services, 'background');
  if (instant) {
    services.clock.setTime(instant);
  }
  await setLifecycleState(services, 'active');
  await advanceTime();
}

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, {name}));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: string | RegExp, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Simulates a swipe down or a press on the backdrop. */
export async function dismissSheet() {
  fireEvent(screen.UNSAFE_getByType(BottomSheetModal), 'dismiss');
  await advanceTime();
}
