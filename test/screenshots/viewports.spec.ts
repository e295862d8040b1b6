import {expect, test} from '../e2e/support/fixtures';
import {captureScreen} from '../e2e/support/screenshots';

const VIEWPORTS = {
  large: {width: 430, height: 932},
  tablet: {width: 820, height: 1180},
};

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`${sizeName} viewport`, () => {
    test.use({viewport});

    test('welcome', async ({page, device}) => {
      await device.openApp();
      await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();
      await captureScreen(page, `welcome-${sizeName}`);
    });

    test('tabs and a sheet', async ({page, device}) => {
      await device.openAsDemoMember('day91');
      for (const name of ['Calendar', 'Path', 'Wins', 'Account', 'Today']) {
        await page.getByRole('tab', {name}).tap();
        await captureScreen(page, `${name.toLowerCase()}-${sizeName}`);
      }

      await page.getByRole('button', {name: 'Check in'}).tap();
      await expect(page.getByRole('dialog')).toBeVisible();
      await captureScreen(page, `check-in-${sizeName}`);
    });

    test('lesson', async ({page, device}) => {
      await device.openAsDemoMember('day8');
      await page.getByRole('button', {name: /Next lesson/}).tap();
      await expect(page.getByText('This lesson’s habit')).toBeVisible();
      await captureScreen(page, `lesson-${sizeName}`);
    });

    test('paywall', async ({page, device}) => {
      await device.openAsDemoMember('lapsed');
      await expect(page.getByRole('button', {name: 'Subscribe'})).toBeEnabled();
      await captureScreen(page, `paywall-${sizeName}`);
    });
  });
}
