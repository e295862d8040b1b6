import {screen} from '@testing-library/react-native';
import {
  ACTIVE_SUBSCRIBER,
  EXPIRED_SUBSCRIBER,
  EXPIRED_TRIAL_USER,
  renderAccountTab,
} from '../support/accountTab';
import {createAssessment, createUser} from '../support/factories';
import {
  openTab,
  pressButton,
  pressControl,
  restartApp,
} from '../support/renderApp';

const OLD_ASSESSMENT = createAssessment({takenAt: '2026-10-01T12:00:00.000Z'});

describe('profile card', () => {
  test.each([
    ['Free trial · ends 19 January', createUser()],
    ['5 days left', createUser()],
    ['Last day', createUser({trialEndsAt: '2027-01-14T20:00:00.000Z'})],
    ['Subscribed · paid until 10 February', ACTIVE_SUBSCRIBER],
    ['Free trial ended 15 November 2026', EXPIRED_TRIAL_USER],
    ['Subscription ended 10 January', EXPIRED_SUBSCRIBER],
    ['Signed in with Apple', createUser({email: null, hasPassword: false})],
  ])('shows "%s"', async (expectedText, user) => {
    await renderAccountTab({user});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('opens the store to manage an active subscription', async () => {
    const {services} = await renderAccountTab({user: ACTIVE_SUBSCRIBER});

    await pressButton('Manage subscription');

    expect(services.links.openUrl).toHaveBeenCalledWith(
      'https://store.example/subscriptions',
    );
  });

  test('shows the renewal date after subscribing', async () => {
    await renderAccountTab();
    await pressButton('Subscribe');
    await pressControl('radio', /Monthly/);

    await pressButton('Subscribe');

    expect(
      screen.getByText('Subscribed · renews 14 February'),
    ).toBeOnTheScreen();
  });

  test('subscribing before the first assessment opens its intro', async () => {
    await renderAccountTab({user: EXPIRED_TRIAL_USER, assessments: []});
    await pressButton('Subscribe');

    await pressButton('Subscribe');

    expect(screen.getByRole('button', {name: 'Begin'})).toBeOnTheScreen();
  });

  test('reports an unreachable store and keeps the membership', async () => {
    const {services} = await renderAccountTab({user: ACTIVE_SUBSCRIBER});
    services.billing.setOutcome('unreachable');

    await pressButton('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /can’t reach your app store/,
    );
    expect(screen.getByText(/^Subscribed/)).toBeOnTheScreen();
  });
});

describe('retake', () => {
  test('is disabled and dated before 90 days have passed', async () => {
    await renderAccountTab();

    expect(
      screen.getByRole('button', {name: /Available on 5 April/}),
    ).toBeDisabled();
  });

  test('is enabled after 90 days', async () => {
    await renderAccountTab({assessments: [OLD_ASSESSMENT]});

    expect(screen.getByRole('button', {name: /Retake/})).toBeEnabled();
  });

  test('is disabled while the membership is expired', async () => {
    await renderAccountTab({
      user: EXPIRED_SUBSCRIBER,
      assessments: [OLD_ASSESSMENT],
    });

    expect(
      screen.getByRole('button', {name: /Available with a membership/}),
    ).toBeDisabled();
  });

  test('is absent for an expired member with no assessment', async () => {
    await renderAccountTab({user: EXPIRED_TRIAL_USER, assessments: []});

    expect(screen.queryByText('Retake assessment')).toBeNull();
  });
});

test('the chosen appearance survives a restart', async () => {
  const {services} = await renderAccountTab();
  await pressButton(/Appearance/);
  await pressControl('radio', 'Dark');

  await restartApp(services);
  await openTab('Account');

  expect(screen.getByRole('button', {name: /Appearance/})).toHaveTextContent(
    /Dark/,
  );
});

test.each([/not financial, investment, tax or legal advice/, 'Version 1.0.0'])(
  'the footer shows %s',
  async expectedText => {
    await renderAccountTab();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('an expired member can read where to find free help', async () => {
  await renderAccountTab({user: EXPIRED_TRIAL_USER});

  await pressButton(/If money feels like too much/);

  expect(screen.getByText('A free debt adviser')).toBeOnTheScreen();
});
