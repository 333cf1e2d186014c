import {allocateAmount} from './allocateAmount';

it('divides an amount in proportion to the weights', () => {
  expect(allocateAmount(900, [1, 2])).toEqual([300, 600]);
});

it('loses no yen to rounding', () => {
  expect(allocateAmount(100, [1, 1, 1])).toEqual([33, 34, 33]);
});

it('allocates nothing when every weight is 0', () => {
  expect(allocateAmount(100, [0, 0])).toEqual([0, 0]);
});
