import {fireEvent, screen} from '@testing-library/react-native';

import {flushUpdates, pressButton, pressByRole} from './interactions';

/** Presses the entry form's keypad. `keyNames` is a string of digits or an array of key labels. */
export async function pressKeys(keyNames) {
  for (const name of keyNames) await pressButton(name);
}

export async function addExpense(digits, categoryName) {
  await pressButton('Add');
  await pressKeys(digits);
  await pressByRole('radio', categoryName);
  await pressButton('Save');
}

/** Uses the accessibility action that stands for the swipe. */
export async function deleteRow(name) {
  fireEvent(await screen.findByRole('button', {name}), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  await flushUpdates();
}

export function listStoredEntries(database) {
  return database
    .selectFrom('entries')
    .selectAll()
    .orderBy('createdAt')
    .execute();
}
