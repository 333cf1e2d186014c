import {scoreReceipt} from './scoreReceipt';

const EMPTY_FIELDS = {storeName: null, date: null, total: null};

const scoreItems = (lines, items) =>
  scoreReceipt({...EMPTY_FIELDS, lines}, {...EMPTY_FIELDS, items});

describe('scoreReceipt', () => {
  it('matches an item with a similar name and the same amount', () => {
    const scores = scoreItems(
      [{text: 'ミニトマ卜', amount: 198}],
      [{name: 'ﾐﾆﾄﾏﾄ', amount: 198}],
    );

    expect(scores.itemRecall).toEqual({correctCount: 1, scoredCount: 1});
  });

  it('rejects an item with another amount', () => {
    const scores = scoreItems(
      [{text: '牛乳', amount: 98}],
      [{name: '牛乳', amount: 198}],
    );

    expect(scores.itemRecall).toEqual({correctCount: 0, scoredCount: 1});
  });

  it('matches an expected item only once', () => {
    const line = {text: '牛乳', amount: 198};

    const scores = scoreItems([line, line], [{name: '牛乳', amount: 198}]);

    expect(scores.itemPrecision).toEqual({correctCount: 1, scoredCount: 2});
  });

  it('does not score lines when the case has no item labels', () => {
    expect(
      scoreItems([{text: '牛乳', amount: 198}], null).itemPrecision.scoredCount,
    ).toBe(0);
  });
});
