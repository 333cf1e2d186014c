import {BUILT_IN_SHELF_LIFE_RULES as RULES} from '@/features/shelf-life/domain/builtInRules';
import {listFoods} from '@/features/shelf-life/domain/food';
import {TODAY} from '@test/factories';

import {suggestNames, suggestRepurchases} from './suggestions';

const FOODS = listFoods(RULES);

describe('suggestNames', () => {
  it('completes a reading to its usual spelling', () => {
    expect(suggestNames('ぎゅうにゅ', [], FOODS)).toEqual(['牛乳']);
  });

  it('puts known names before those of the table', () => {
    expect(suggestNames('牛乳', ['おいしい牛乳'], FOODS)[0]).toBe(
      'おいしい牛乳',
    );
  });

  it('matches one character only at the start of a known name', () => {
    expect(suggestNames('た', ['レタス', 'たまご'], [])).toEqual(['たまご']);
  });

  it('suggests a name once across kana scripts', () => {
    expect(suggestNames('ほげ', ['ホゲホゲ', 'ほげほげ'], FOODS)).toEqual([
      'ホゲホゲ',
    ]);
  });

  it('suggests at most eight names', () => {
    expect(suggestNames('c', [], FOODS)).toHaveLength(8);
  });
});

describe('suggestRepurchases', () => {
  it('suggests only foods used up in the last 14 days', () => {
    const usedUpItems = [
      {name: 'Milk', closedOn: '2027-01-05'},
      {name: 'Tofu', closedOn: '2027-01-04'},
    ];

    expect(suggestRepurchases(usedUpItems, [], RULES, TODAY)).toEqual(['Milk']);
  });

  it('omits a food that is excluded under another name', () => {
    expect(
      suggestRepurchases(
        [{name: 'たまご', closedOn: TODAY}],
        [{name: '卵'}],
        RULES,
        TODAY,
      ),
    ).toEqual([]);
  });
});
