import {expect, type Page} from '@playwright/test';
import {readDisk} from './disk';

/** Opens the app, or opens it again, as a user whose store account owns the full version. */
export async function unlock(page: Page) {
  const query = new URL(page.url()).searchParams;
  query.set('billing', 'paid');
  await page.goto(`./?${query}`);
  await expect
    .poll(async () => (await readDisk(page, ['access'])).access)
    .toContain('"paid":true');
}
