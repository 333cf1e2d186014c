import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  flushUpdates,
  pressButton,
} from '@test/interactions';
import {
  GROCERY_RECEIPT,
  selectRows,
  toRecognizedText,
} from '@test/receiptFixtures';
import {renderReceiptTab, renderReview} from '@test/receiptInteractions';

const UNREADABLE_MESSAGE =
  "Couldn't read this receipt — please enter the details.";

async function startPendingRead() {
  const app = await renderReceiptTab();
  let resolveRead;
  app.services.textReader.result = new Promise(resolve => {
    resolveRead = resolve;
  });
  await pressButton('Choose photo');
  return {...app, resolveRead};
}

it('shows progress until the timeout', async () => {
  await startPendingRead();

  await advanceTime(14_000);

  expect(
    screen.getByRole('progressbar', {name: 'Reading your receipt'}),
  ).toBeOnTheScreen();
});

it('falls back to empty fields after 15 seconds', async () => {
  await startPendingRead();

  await advanceTime(15_000);

  expect(screen.getByText(UNREADABLE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Total')).toHaveDisplayValue('');
});

it.each([
  ['the timeout', () => advanceTime(15_000)],
  ['skipping the read', () => pressButton('Enter manually')],
])(
  'ignores a result that arrives after %s',
  async (_description, stopWaiting) => {
    const {database, resolveRead} = await startPendingRead();
    await stopWaiting();
    await enterText('Total', '700');

    resolveRead(toRecognizedText(GROCERY_RECEIPT));
    await flushUpdates();
    await pressButton('Save');

    expect(await selectRows(database, 'entries', ['amount', 'note'])).toEqual([
      {amount: 700, note: ''},
    ]);
  },
);

it('keeps a result that arrived before the timeout', async () => {
  await renderReview(GROCERY_RECEIPT);

  await advanceTime(15_000);

  expect(screen.queryByText(UNREADABLE_MESSAGE)).toBeNull();
});

it('asks for the details when the reader fails', async () => {
  await renderReview(GROCERY_RECEIPT, {
    seed: (_database, {textReader}) => {
      textReader.error = new Error('Recognition failed');
    },
  });

  expect(screen.getByText(UNREADABLE_MESSAGE)).toBeOnTheScreen();
});

it('asks for the details when the photo has no text', async () => {
  await renderReview('');

  expect(screen.getByText(UNREADABLE_MESSAGE)).toBeOnTheScreen();
});
