import {
  amountTextSchema,
  createRecordDateSchema,
  nameSchema,
  optionalAmountTextSchema,
  signedAmountTextSchema,
} from './validation';

function getMessage(schema, value) {
  return schema.safeParse(value).error?.issues[0].message;
}

it.each([
  ['', 'validation.amountRequired'],
  ['0', 'validation.amountTooSmall'],
  ['-5', 'validation.amountTooSmall'],
  ['12.5', 'validation.amountInvalid'],
  ['1000000000', 'validation.amountTooLarge'],
])('rejects the amount "%s" with %s', (text, expected) => {
  expect(getMessage(amountTextSchema, text)).toBe(expected);
});

it('parses an empty optional amount as null', () => {
  expect(optionalAmountTextSchema.parse(' ')).toBeNull();
});

it('parses a negative signed amount', () => {
  expect(signedAmountTextSchema.parse('-62,400')).toBe(-62_400);
});

it.each([
  ['　', 'validation.nameRequired'],
  ['あ'.repeat(61), 'validation.nameTooLong'],
])('rejects the name "%s" with %s', (name, expected) => {
  expect(getMessage(nameSchema, name)).toBe(expected);
});

it('counts a surrogate pair as one character', () => {
  expect(nameSchema.safeParse('𠮷'.repeat(60)).success).toBe(true);
});

it('removes NUL from a name', () => {
  expect(nameSchema.parse('牛\0乳')).toBe('牛乳');
});

it('accepts a date exactly one year ahead', () => {
  expect(createRecordDateSchema('2027-01-19').parse('2028-01-19')).toBe(
    '2028-01-19',
  );
});

it('rejects a date more than one year ahead', () => {
  expect(getMessage(createRecordDateSchema('2027-01-19'), '2028-01-20')).toBe(
    'validation.dateTooLate',
  );
});
