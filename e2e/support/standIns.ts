import type {FileChooser, Locator, Page} from '@playwright/test';

import {
  countMonthsBetween,
  getCalendarMonth,
  type IsoDate,
} from '@/utils/dates';

/** Answers the authentication prompt, the camera permission dialog or the share sheet. */
export async function answerSystemDialog(
  page: Page,
  answer: 'confirm' | 'cancel',
): Promise<void> {
  const dialog = page.getByRole('dialog', {name: 'System dialog'});
  await dialog.locator(`button[value=${answer}]`).click();
}

/** Presses `button`, which opens the image or document picker, and chooses `files`. */
export async function chooseFiles(
  button: Locator,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(files);
}

/** Chooses `date` in the open date picker. */
export async function pickDate(page: Page, date: IsoDate): Promise<void> {
  const picker = page.getByTestId('date-picker');
  const targetMonth = getCalendarMonth(date);
  const visibleMonth = await picker.locator('time').getAttribute('datetime');
  const monthCount = countMonthsBetween(
    visibleMonth ?? targetMonth,
    targetMonth,
  );
  const monthButton = picker.getByLabel(
    monthCount < 0 ? 'Earlier month' : 'Later month',
  );
  for (let index = 0; index < Math.abs(monthCount); index += 1) {
    await monthButton.click();
  }
  await picker.getByLabel(date).click();
}
