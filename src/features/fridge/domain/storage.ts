import type {StorageLocation} from '@/database/enums';
import type {ShelfLifeEstimate} from '@/features/shelf-life/domain/estimateShelfLife';
import {addDaysToDate, type IsoDate} from '@/utils/dates';

/** For a food that has no freezer days in the table. */
const DEFAULT_FREEZER_DAYS = 30;
const THAWED_DAYS = 1;

export interface ItemStorage {
  location: StorageLocation;
  bestBefore: IsoDate;
}

export function proposeFreezing(
  estimate: ShelfLifeEstimate,
  date: IsoDate,
): ItemStorage {
  const days =
    estimate.location === 'freezer'
      ? estimate.days
      : (estimate.freezerDays ?? Math.max(estimate.days, DEFAULT_FREEZER_DAYS));
  return {location: 'freezer', bestBefore: addDaysToDate(date, days)};
}

export function proposeThawing(date: IsoDate): ItemStorage {
  return {location: 'fridge', bestBefore: addDaysToDate(date, THAWED_DAYS)};
}

/** The best-before date of a food that has been in `location` since its purchase. */
export function estimateBestBefore(
  estimate: ShelfLifeEstimate,
  location: StorageLocation,
  purchasedOn: IsoDate,
): IsoDate {
  if (location === 'freezer')
    return proposeFreezing(estimate, purchasedOn).bestBefore;
  if (estimate.location === 'freezer')
    return proposeThawing(purchasedOn).bestBefore;
  return addDaysToDate(purchasedOn, estimate.days);
}

/** False only for a food that the table lists as not usually frozen. */
export function isFreezable({foodId, freezerDays}: ShelfLifeEstimate): boolean {
  return foodId === null || freezerDays !== null;
}
