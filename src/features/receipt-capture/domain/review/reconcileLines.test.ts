import {reconcileLines, splitTotal} from './reconcileLines';

function buildLine(amount, overrides = {}) {
  return {amount, discount: 0, paidRatio: 1, isFood: true, ...overrides};
}

describe('reconcileLines', () => {
  it('matches discounted prices that include tax', () => {
    expect(
      reconcileLines([buildLine(300, {discount: 50}), buildLine(100)], 350),
    ).toEqual({status: 'matches', difference: 0, paidAmounts: [250, 100]});
  });

  it('adds tax to typed lines when that gives the total', () => {
    const lines = [
      buildLine(100, {paidRatio: null}),
      buildLine(200, {paidRatio: null, isFood: false}),
    ];

    expect(reconcileLines(lines, 328)).toEqual({
      status: 'matchesWithTax',
      difference: 0,
      paidAmounts: [108, 220],
    });
  });

  it('allows for rounded tax', () => {
    const lines = [
      buildLine(198, {paidRatio: 1.08}),
      buildLine(98, {paidRatio: null}),
    ];

    expect(reconcileLines(lines, 319).paidAmounts).toEqual([213, 106]);
  });

  it('matches a line typed with tax on a receipt that adds tax', () => {
    const lines = [
      buildLine(100, {paidRatio: 1.08}),
      buildLine(216, {paidRatio: null}),
    ];

    expect(reconcileLines(lines, 324).status).toBe('matchesWithTax');
  });

  it.each([
    [301, {status: 'itemsUnder', difference: 1}],
    [250, {status: 'itemsOver', difference: 50}],
  ])(
    'reports how far ¥300 of items are from a total of %i',
    (total, expected) => {
      expect(
        reconcileLines([buildLine(100), buildLine(200)], total),
      ).toMatchObject(expected);
    },
  );
});

describe('splitTotal', () => {
  it('gives the non-food lines their own tax', () => {
    const lines = [
      buildLine(100, {paidRatio: 1.08}),
      buildLine(200, {paidRatio: 1.1, isFood: false}),
    ];

    expect(splitTotal(lines, 328)).toEqual({
      foodAmount: 108,
      nonFoodAmount: 220,
    });
  });

  it('counts an amount that no line explains as food', () => {
    expect(splitTotal([buildLine(200, {isFood: false})], 1_000)).toEqual({
      foodAmount: 800,
      nonFoodAmount: 200,
    });
  });

  it.each([true, false])(
    'does not split when isFood is %s for every line',
    isFood => {
      expect(splitTotal([buildLine(200, {isFood})], 200)).toBeNull();
    },
  );
});
