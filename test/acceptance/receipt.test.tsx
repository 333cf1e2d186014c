import {screen} from '@testing-library/react-native';

import {pressButton} from '@test/interactions';
import {selectRows} from '@test/receiptFixtures';
import {pickReceipt} from '@test/receiptInteractions';
import {renderApp} from '@test/renderApp';

it('creates a ¥1,580 expense from a photo that reads 合計 ¥1,580', async () => {
  const {services, database} = await renderApp();

  await pickReceipt(services, '合計 ¥1,580');
  await pressButton('Save');

  expect(
    await selectRows(database, 'entries', ['kind', 'amount', 'categoryId']),
  ).toEqual([{kind: 'expense', amount: 1_580, categoryId: 'food'}]);
});

it("opens the image full screen from the saved entry's thumbnail", async () => {
  const {services} = await renderApp();
  await pickReceipt(services, '合計 ¥1,580');
  await pressButton('Save');

  await pressButton(/^Food, ¥1,580/);
  await pressButton('View receipt photo');

  expect(screen.getByLabelText('Receipt photo')).toBeOnTheScreen();
});
