import {buildCategoryTotals, buildDonutSlices} from './categoryBreakdown';

function buildTotals(current, previous = {}) {
  const categories = Object.keys({...current, ...previous}).map(id => ({id}));
  return buildCategoryTotals(
    categories,
    new Map(Object.entries(current)),
    new Map(Object.entries(previous)),
  );
}

function buildEqualTotals(categoryCount) {
  const amounts = Array.from({length: categoryCount}, (_, index) => [
    `category${index}`,
    100,
  ]);
  return buildTotals(Object.fromEntries(amounts));
}

describe('buildCategoryTotals', () => {
  it('sorts the largest category first', () => {
    const totals = buildTotals({food: 100, housing: 300});

    expect(totals.map(total => total.category.id)).toEqual(['housing', 'food']);
  });

  it('computes shares from the positive totals only', () => {
    const totals = buildTotals({housing: 300, food: 100, clothing: -200});

    expect(totals.map(total => total.share)).toEqual([0.75, 0.25, 0]);
  });

  it('computes the change from the previous month', () => {
    expect(buildTotals({food: 100}, {food: 250})).toMatchObject([
      {change: -150},
    ]);
  });

  it('keeps a category that fell to zero', () => {
    expect(buildTotals({}, {food: 250})).toMatchObject([
      {spending: 0, share: 0, change: -250},
    ]);
  });

  it('omits a category with no spending in either month', () => {
    expect(buildTotals({salary: 0})).toEqual([]);
  });
});

describe('buildDonutSlices', () => {
  it('gives a single category the whole ring', () => {
    expect(buildDonutSlices(buildEqualTotals(1))).toMatchObject([{share: 1}]);
  });

  it('keeps five categories separate', () => {
    const slices = buildDonutSlices(buildEqualTotals(5));

    expect(slices[4].category).toEqual({id: 'category4'});
  });

  it('combines all but the four largest of thirty categories', () => {
    const slices = buildDonutSlices(buildEqualTotals(30));

    expect(slices.map(slice => slice.spending)).toEqual([
      100, 100, 100, 100, 2_600,
    ]);
  });

  it('counts the combined categories', () => {
    expect(buildDonutSlices(buildEqualTotals(30))[4].combinedCount).toBe(26);
  });

  it('draws no slice for a negative category', () => {
    expect(buildDonutSlices(buildTotals({clothing: -200}))).toEqual([]);
  });
});
