import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { PROJECT_ROOT } from '@/scripts/toolchain';

/** Longer than the app's transitions, which do not signal their end. */
const ANIMATION_TIMEOUT_MS = 600;
const LAYOUT_FRAME_COUNT = 4;

const CONTRAST_AND_LABEL_RULES = [
  'color-contrast',
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

async function listAccessibilityFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withRules(CONTRAST_AND_LABEL_RULES).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(-120)}: ${node.any.at(0)?.message}`),
  );
}

/** On a busy machine a timeout can pass without a frame, and a map's drawer needs several to reach its position. */
async function waitForFrames(page: Page): Promise<void> {
  for (let frameIndex = 0; frameIndex < LAYOUT_FRAME_COUNT; frameIndex++) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** Writes output/screenshots/<variant>/<name>.png, and reports the screen's contrast and label faults. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const variant = test.info().project.name.replace('capture-', '');
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await waitForFrames(page);
  await expect(page.locator('[data-drawing]:visible'), 'maps that are still drawing').toHaveCount(0);
  await page.screenshot({ path: path.join(PROJECT_ROOT, 'output', 'screenshots', variant, `${name}.png`) });
  expect.soft(await listAccessibilityFaults(page), `accessibility of ${name}`).toEqual([]);
}
