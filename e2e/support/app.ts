import type {Page} from '@playwright/test';

const LAUNCH_TIMEOUT_MS = 90_000;

/** Opens the app with no records, or with the sample household. */
export async function openApp(
  page: Page,
  {sample = false}: {sample?: boolean} = {},
): Promise<void> {
  await page.goto(sample ? '/?sample' : '/');
  await waitForLaunch(page);
}

/** A cold start that keeps the saved data. */
export async function reloadApp(page: Page): Promise<void> {
  await page.reload();
  await waitForLaunch(page);
}

async function waitForLaunch(page: Page): Promise<void> {
  await page
    .locator('body[data-launched]')
    .waitFor({timeout: LAUNCH_TIMEOUT_MS});
}
