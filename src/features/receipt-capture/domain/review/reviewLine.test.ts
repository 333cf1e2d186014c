import {createEmptyLine, lineFormSchema, toLineFormValues} from './reviewLine';

function parseLine(overrides) {
  return lineFormSchema.safeParse({
    ...toLineFormValues(createEmptyLine('1')),
    name: '牛乳',
    ...overrides,
  });
}

it('needs only a name', () => {
  expect(parseLine({}).data).toMatchObject({
    amount: null,
    discount: 0,
    quantity: 1,
  });
});

it('accepts a discount with its printed minus sign', () => {
  expect(parseLine({amount: '238', discount: '-30'}).data.discount).toBe(30);
});

it.each([
  [{name: ' '}, 'validation.nameRequired'],
  [{amount: '1.5'}, 'validation.amountInvalid'],
  [{amount: '100', discount: '101'}, 'receiptLines.discountTooLarge'],
  [{quantity: ''}, 'fridge.quantityInvalid'],
])('rejects %j', (overrides, expected) => {
  expect(parseLine(overrides).error.issues.map(issue => issue.message)).toEqual(
    [expected],
  );
});
