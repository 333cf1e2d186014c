import {screen} from '@testing-library/react-native';

import {createFridgeItems} from '@/features/fridge/data/fridgeRepository';
import {buildFridgeItem} from '@test/factories';
import {
  enterText,
  pressButton,
  pressByRole,
  selectDate,
} from '@test/interactions';
import {GROCERY_RECEIPT} from '@test/receiptFixtures';
import {renderReview} from '@test/receiptInteractions';

describe('total', () => {
  it('says that the lines add up', async () => {
    await renderReview(GROCERY_RECEIPT);

    expect(screen.getByText('Items add up')).toBeOnTheScreen();
  });

  it('says how far the lines are from an edited total', async () => {
    await renderReview(GROCERY_RECEIPT);

    await pressButton(/^Edit store and total/);
    await enterText('Total', '1200');

    expect(
      screen.getByText('Items are ¥138 under the total'),
    ).toBeOnTheScreen();
  });

  it('marks a total that nothing on the receipt confirms', async () => {
    await renderReview('牛乳 ¥238\nたまご ¥268');

    expect(screen.getByText('Please check this total')).toBeOnTheScreen();
  });
});

describe('date', () => {
  it('says when it could not be read', async () => {
    await renderReview('合計 ¥1,580');

    expect(screen.getByText(/^Couldn't read the date/)).toBeOnTheScreen();
  });

  it('moves the best-before dates with it', async () => {
    await renderReview(GROCERY_RECEIPT);

    await selectDate('Date', '2027-01-15');

    expect(screen.getByRole('button', {name: /^牛乳/})).toHaveTextContent(
      /Best before Jan 22/,
    );
  });
});

describe('lines', () => {
  it('leaves an unchecked line out of the fridge', async () => {
    await renderReview(GROCERY_RECEIPT);

    await pressByRole('checkbox', 'Food: 牛乳');

    expect(screen.getByText('Save and add 2 to the fridge')).toBeOnTheScreen();
  });

  it('edits a line', async () => {
    await renderReview(GROCERY_RECEIPT);

    await pressButton(/^牛乳/);
    await enterText('Name', '低脂肪乳');
    await enterText('Quantity', '2');
    await enterText('Price', '300');
    await enterText('Discount', '62');
    await selectDate('Best before', '2027-01-30');
    await pressButton('Done');

    expect(screen.getByRole('button', {name: /^低脂肪乳/})).toHaveTextContent(
      '低脂肪乳 ×2Best before Jan 30 · ¥62 off¥300',
    );
  });

  it('recognizes an added line as food by its name', async () => {
    await renderReview(GROCERY_RECEIPT);

    await pressButton('Add a line');
    await enterText('Name', 'Tofu');
    await pressButton('Add');

    expect(screen.getByRole('checkbox', {name: 'Food: Tofu'})).toBeChecked();
  });

  it('removes a line', async () => {
    await renderReview(GROCERY_RECEIPT);

    await pressButton(/^たまご/);
    await pressButton('Remove line');

    expect(screen.getByText('3 items')).toBeOnTheScreen();
  });

  it('restores a removed line at its index on undo', async () => {
    await renderReview(GROCERY_RECEIPT);
    await pressButton(/^たまご/);
    await pressButton('Remove line');

    await pressButton('Undo');

    expect(screen.getAllByRole('checkbox')[1]).toHaveAccessibleName(
      'Food: たまご',
    );
  });

  it('notes food that is already in the fridge from the same day', async () => {
    await renderReview(GROCERY_RECEIPT, {
      seed: database =>
        createFridgeItems(database, [
          buildFridgeItem({purchasedOn: '2027-01-18'}),
        ]),
    });

    expect(screen.getByRole('button', {name: /^牛乳/})).toHaveTextContent(
      /Already in the fridge/,
    );
  });
});

it('asks before leaving an edited review', async () => {
  await renderReview(GROCERY_RECEIPT);
  await pressByRole('checkbox', 'Food: 牛乳');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('deletes the image of an abandoned review at the next launch', async () => {
  const {services, relaunchApp} = await renderReview(GROCERY_RECEIPT);
  await pressButton('Back');

  await relaunchApp();

  expect(await services.fileSystem.listDirectory('/data/receipts')).toEqual([]);
});
