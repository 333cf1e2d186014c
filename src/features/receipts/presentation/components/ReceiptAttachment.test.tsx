import {fireEvent, screen} from '@testing-library/react-native';

import {createEntry} from '@/features/ledger/data/entryRepository';
import {buildExpense} from '@test/factories';
import {flushUpdates, pressButton} from '@test/interactions';
import {selectRows} from '@test/receiptFixtures';
import {renderApp} from '@test/renderApp';

import {createImageOnlyReceipt} from '../../data/receiptRepository';

const MISSING_IMAGE_TITLE = 'This photo is missing';

async function openEntry(seed) {
  const app = await renderApp({seed});
  await pressButton(/^Food, ¥1,000/);
  return app;
}

async function openViewer(imageFileName) {
  const app = await openEntry(async database => {
    const receiptId = await createImageOnlyReceipt(database, imageFileName);
    await createEntry(database, buildExpense({receiptId}));
  });
  await pressButton('View receipt photo');
  return app;
}

it.each(['Take photo', 'Choose photo'])(
  'keeps a photo attached with %s after a relaunch',
  async buttonName => {
    const {services, relaunchApp} = await openEntry(database =>
      createEntry(database, buildExpense()),
    );

    await pressButton('Attach a receipt');
    await pressButton(buttonName);
    await pressButton('Save');
    await relaunchApp();

    expect(
      await services.fileSystem.listDirectory('/data/receipts'),
    ).toHaveLength(1);
  },
);

it('says that an attached photo is only kept with the entry', async () => {
  const {services} = await openEntry(database =>
    createEntry(database, buildExpense()),
  );
  services.camera.permission = 'undetermined';

  await pressButton('Attach a receipt');

  expect(
    screen.getByText('Keep the receipt with this entry'),
  ).toBeOnTheScreen();
});

it('removes the photo from the entry', async () => {
  const {database} = await openViewer('receipt.jpg');

  await pressButton('Remove photo');
  await pressButton('Remove');
  await pressButton('Save');

  expect(await selectRows(database, 'entries', ['receiptId'])).toEqual([
    {receiptId: null},
  ]);
});

it('returns to the entry when the viewer closes', async () => {
  await openViewer('receipt.jpg');

  await pressButton('Close');

  expect(screen.getByRole('button', {name: 'Save'})).toBeOnTheScreen();
});

it('explains a receipt that was restored without its image', async () => {
  await openViewer(null);

  expect(screen.getByText(MISSING_IMAGE_TITLE)).toBeOnTheScreen();
});

it('explains an image file that is gone', async () => {
  await openViewer('deleted.jpg');

  fireEvent(screen.getByLabelText('Receipt photo'), 'error', {
    nativeEvent: {error: 'No such file'},
  });
  await flushUpdates();

  expect(screen.getByText(MISSING_IMAGE_TITLE)).toBeOnTheScreen();
});
