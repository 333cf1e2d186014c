import fc from 'fast-check';

import {splitItem, stepPartQuantity} from './splitItem';

it('keeps the sum of the two prices equal to the original', () => {
  fc.assert(
    fc.property(
      fc.nat(999_999_999),
      fc.integer({min: 1, max: 700}),
      (price, hundredths) => {
        const {part, remainder} = splitItem(
          {quantity: 7, price},
          hundredths / 100,
        );
        expect(part.price + remainder.price).toBe(price);
      },
    ),
    {seed: 1},
  );
});

it('leaves no floating-point error in the remaining quantity', () => {
  expect(splitItem({quantity: 0.3, price: null}, 0.1).remainder.quantity).toBe(
    0.2,
  );
});

it('gives no price to part of an item that has none', () => {
  expect(splitItem({quantity: 2, price: null}, 1).part.price).toBeNull();
});

it('rejects a quantity above the quantity in stock', () => {
  expect(() => splitItem({quantity: 2, price: null}, 3)).toThrow(RangeError);
});

it.each([
  [1, 1, 10, 2],
  [50, 1, 300, 100],
  [0.25, 1, 1, 0.5],
  [100, 1, 120, 120],
  [1, -1, 10, 1],
])(
  'steps %d in direction %d within %d to %d',
  (quantity, direction, totalQuantity, expected) => {
    expect(stepPartQuantity(quantity, direction, totalQuantity)).toBe(expected);
  },
);
