import type { Page } from '@playwright/test';

import { captureScreen, expect } from '../support';

/** Presses the first button whose accessible name matches `name`. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

/** Presses the button named exactly `name` in the topmost sheet or dialog. */
export function pressDialogButton(page: Page, name: string): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).last().click();
}

/** Captures the screen once it shows `text`. */
export async function captureWithText(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}
