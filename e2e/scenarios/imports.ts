import type { Page } from '@playwright/test';

/** Taps the button named `buttonName` and answers the file picker with a CSV file of `lines`. */
export async function chooseCsvFile(
  page: Page,
  buttonName: string,
  lines: string[],
  encoding: BufferEncoding = 'utf8',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const buffer = Buffer.from(lines.join('\r\n'), encoding);
  await (await fileChooser).setFiles({ name: 'entregas.csv', mimeType: 'text/csv', buffer });
}
