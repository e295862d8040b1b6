import type {Page} from '@playwright/test';

export async function tapAccountButton(page: Page, name: string) {
  await page.getByRole('tab', {name: 'Account'}).tap();
  await page.getByRole('button', {name}).tap();
}
