import {BUILT_IN_SHELF_LIFE_RULES} from '@/features/shelf-life/domain/builtInRules';
import {buildFridgeItem, TODAY} from '@test/factories';

import {resolveStorage, toFridgeItemFormValues} from './fridgeItemForm';

function resolveChanges(changes, savedItem = null) {
  const values = {...toFridgeItemFormValues(savedItem, TODAY), ...changes};
  return resolveStorage(values, savedItem, BUILT_IN_SHELF_LIFE_RULES, TODAY);
}

describe('a new item', () => {
  it('counts the estimate from the purchase date', () => {
    expect(
      resolveChanges({name: 'tofu', purchasedOn: '2027-01-10'}).bestBefore,
    ).toBe('2027-01-15');
  });

  it('goes to the usual location of its food', () => {
    expect(resolveChanges({name: '冷凍餃子'}).location).toBe('freezer');
  });

  it('keeps a chosen date whatever the name and location', () => {
    expect(
      resolveChanges({
        name: 'egg',
        location: 'freezer',
        bestBefore: '2027-01-20',
      }).bestBefore,
    ).toBe('2027-01-20');
  });

  it('gets 30 days in the freezer when its name is unknown', () => {
    expect(resolveChanges({name: 'zzz', location: 'freezer'}).bestBefore).toBe(
      '2027-02-18',
    );
  });

  it('gets one day when it is frozen food kept in the fridge', () => {
    expect(
      resolveChanges({name: '冷凍餃子', location: 'fridge'}).bestBefore,
    ).toBe('2027-01-20');
  });
});

describe('a saved item', () => {
  it('follows a new name while its date is the estimate', () => {
    const item = buildFridgeItem({name: 'Milk', bestBefore: '2027-01-26'});

    expect(resolveChanges({name: 'Eggs'}, item).bestBefore).toBe('2027-02-02');
  });

  it('keeps a date that is not the estimate', () => {
    const item = buildFridgeItem({name: 'Milk', bestBefore: '2027-01-30'});

    expect(resolveChanges({name: 'Eggs'}, item).bestBefore).toBe('2027-01-30');
  });

  it('counts the freezer days from today when it is frozen', () => {
    const item = buildFridgeItem({name: 'Cheese', purchasedOn: '2027-01-01'});

    expect(resolveChanges({location: 'freezer'}, item).bestBefore).toBe(
      '2027-03-20',
    );
  });

  it('is due tomorrow when it is thawed', () => {
    const item = buildFridgeItem({location: 'freezer'});

    expect(resolveChanges({location: 'fridge'}, item).bestBefore).toBe(
      '2027-01-20',
    );
  });
});
