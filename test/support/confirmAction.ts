import type { Page } from '@playwright/test';

/** Presses the button `name`, then the button of that name in the sheet that opens. */
export async function confirmAction(page: Page, name) {
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
