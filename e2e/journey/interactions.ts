import type {Locator, Page} from '@playwright/test';

import {createI18n} from '@/i18n/createI18n';
import type {IsoDate} from '@/utils/dates';

import {openApp} from '../support';

export const {t} = createI18n('ja');

function getNoonInJapan(date: IsoDate): Date {
  return new Date(`${date}T12:00:00+09:00`);
}

export async function openAppOnDate(page: Page, date: IsoDate): Promise<void> {
  await page.clock.install({time: getNoonInJapan(date)});
  await openApp(page);
}

/** Leaves the app open until `date`. Timers that come due fire once. */
export async function advanceToDate(page: Page, date: IsoDate): Promise<void> {
  await page.clock.pauseAt(getNoonInJapan(date));
  await page.clock.resume();
}

/** Matches a button whose accessible name contains `text`. */
export function getRow(page: Page, text: string): Locator {
  return page.getByRole('button', {name: text});
}

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', {name, exact: true}).click();
}

export function pressRadio(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', {name, exact: true}).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', {name}).click();
}

export function fillField(
  page: Page,
  name: string,
  value: string | number,
): Promise<void> {
  return page.getByRole('textbox', {name, exact: true}).fill(String(value));
}

export async function selectOption(
  page: Page,
  name: string,
  label: string,
): Promise<void> {
  await page.getByRole('combobox', {name}).selectOption({label});
}
