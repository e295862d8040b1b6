import {screen} from '@testing-library/react-native';
import {renderAccountTab} from '../support/accountTab';
import {advanceTime, fillField, pressButton} from '../support/renderApp';

const EXPORT_ROUTE = 'GET /account/exports/export-1';
const POLL_INTERVAL_MS = 1_500;

describe('data export', () => {
  async function prepareExport(status: 'pending' | 'ready' | 'failed') {
    const environment = await renderAccountTab();
    environment.server.exportStatus = status;
    await pressButton('Download my data');
    await pressButton('Prepare my copy');
    await advanceTime(POLL_INTERVAL_MS);
    return environment;
  }

  test('shows that a pending export is being prepared', async () => {
    await prepareExport('pending');

    expect(screen.getByText(/^Preparing your copy/)).toBeOnTheScreen();
  });

  test('polls until the export is ready', async () => {
    const {server} = await prepareExport('pending');
    server.exportStatus = 'ready';

    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByText(/^Your copy is ready/)).toBeOnTheScreen();
  });

  test('stops polling when the screen closes', async () => {
    const {server} = await prepareExport('pending');

    await pressButton('Back');
    await advanceTime(3 * POLL_INTERVAL_MS);

    expect(server.getRequests(EXPORT_ROUTE)).toHaveLength(1);
  });

  test('opens a URL requested at the time of the tap', async () => {
    const {server, services} = await prepareExport('ready');
    const downloadUrl = 'https://files.test/renewed.zip';
    server.interceptNextRequest(EXPORT_ROUTE, () => ({
      status: 200,
      body: {id: 'export-1', status: 'ready', downloadUrl},
    }));

    await pressButton('Download ZIP file');

    expect(services.links.openUrl.mock.calls).toEqual([[downloadUrl]]);
  });

  test('keeps a ready export when opening it fails', async () => {
    const {server} = await prepareExport('ready');
    server.isOffline = true;

    await pressButton('Download ZIP file');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Check your connection/,
    );
    expect(
      screen.getByRole('button', {name: 'Download ZIP file'}),
    ).toBeEnabled();
  });

  test('reports an export that has expired', async () => {
    const {server} = await prepareExport('ready');
    server.failNextRequest(EXPORT_ROUTE, 404, 'not_found');

    await pressButton('Download ZIP file');

    expect(screen.getByRole('alert')).toHaveTextContent(/has expired/);
  });

  test('creates a new export after a failed one', async () => {
    const {server} = await prepareExport('failed');

    await pressButton('Retry');

    expect(server.getRequests('POST /account/exports')).toHaveLength(2);
  });
});

describe('account deletion', () => {
  async function submitDeletion(confirmation: string) {
    await pressButton('Delete account');
    await fillField('Type DELETE to confirm', confirmation);
    await pressButton('Delete my account');
  }

  test.each(['DELETE', ' DELETE '])('accepts "%s"', async confirmation => {
    const {server, services} = await renderAccountTab();

    await submitDeletion(confirmation);

    expect(server.accounts.size).toBe(0);
    expect(services.credentialStore.credentials).toBeNull();
  });

  test.each(['', 'delete', 'DELET'])('refuses "%s"', async confirmation => {
    const {server} = await renderAccountTab();

    await submitDeletion(confirmation);

    expect(
      screen.getByText('Type DELETE in capital letters.'),
    ).toBeOnTheScreen();
    expect(server.accounts.size).toBe(1);
  });

  test('stays signed in when the server is unreachable', async () => {
    const {server, services} = await renderAccountTab();
    server.isOffline = true;

    await submitDeletion('DELETE');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Check your connection/,
    );
    expect(services.credentialStore.credentials).not.toBeNull();
  });

  test('links to the store, where a subscription is cancelled', async () => {
    const {services} = await renderAccountTab();
    await pressButton('Delete account');

    await pressButton('Manage subscription');

    expect(services.links.openUrl).toHaveBeenCalledWith(
      'https://store.example/subscriptions',
    );
  });
});
