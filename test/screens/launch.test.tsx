import {screen} from '@testing-library/react-native';
import {
  pressButton,
  renderApp,
  renderSignedInApp,
  restartApp,
} from '../support/renderApp';

test('hides the splash screen once the session is read', async () => {
  const {services} = await renderApp();

  expect(services.splash.hide).toHaveBeenCalledTimes(1);
});

test('shows a skeleton during the first download', async () => {
  await renderSignedInApp({
    configure: ({server}) => {
      server.suspendNextRequest('GET /sync');
    },
  });

  expect(
    screen.getByRole('progressbar', {name: 'Loading your account'}),
  ).toBeOnTheScreen();
});

test('Retry completes a first download that failed', async () => {
  await renderSignedInApp({
    configure: ({server}) =>
      server.failNextRequest('GET /sync', 500, 'internal_error'),
  });

  await pressButton('Retry');

  expect(screen.getByRole('tab', {name: 'Today'})).toBeOnTheScreen();
});

test('opens the tabs from storage when launched offline', async () => {
  const {server, services} = await renderSignedInApp();
  server.isOffline = true;

  await restartApp(services);

  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

test('opens the tabs while the launch sync is unanswered', async () => {
  const {server, services} = await renderSignedInApp();
  server.suspendNextRequest('GET /sync');

  await restartApp(services);

  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

test('Restart recovers from a failed storage read', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await renderSignedInApp({
    configure: ({services}) => {
      jest
        .spyOn(services.storage, 'getMany')
        .mockRejectedValueOnce(new Error('disk I/O error'));
    },
  });

  await pressButton('Restart');

  expect(screen.getByRole('tab', {name: 'Today'})).toBeOnTheScreen();
});
