import {rebuildRows} from './rebuildRows';

const CHARACTER_SIZE = 40;
const ROW_PITCH = 50;
const PAPER_WIDTH = 800;

const PRINTED_ROWS = [
  ['2027年1月25日 18:20'],
  ['北海道の低脂肪牛乳', '¥198'],
  ['にら', '¥128'],
  ['国産豚こま切れ肉', '¥480'],
  ['値引', '-96'],
  ['ミニトマト', '¥298'],
  ['台所用スポンジ', '¥110'],
  ['小計', '¥1,118'],
  ['合計', '¥1,118'],
  ['ありがとうございました'],
];
const EXPECTED_ROWS = PRINTED_ROWS.map(cells => cells.join(' '));

function buildLine(text, left, top, transform) {
  const corners = [left, left + text.length * CHARACTER_SIZE].flatMap(x =>
    [top, top + CHARACTER_SIZE].map(y => transform(x, y)),
  );
  const xs = corners.map(([x]) => x);
  const ys = corners.map(([, y]) => y);
  return {
    text,
    frame: {
      left: Math.min(...xs),
      top: Math.min(...ys),
      width: Math.max(...xs) - Math.min(...xs),
      height: Math.max(...ys) - Math.min(...ys),
    },
  };
}

/** Returns all labels and then all prices, framed as in a photo distorted by `transform`. */
function buildLines(transform = (x, y) => [x, y]) {
  const labels = PRINTED_ROWS.map(([label], index) =>
    buildLine(label, 0, index * ROW_PITCH, transform),
  );
  const prices = PRINTED_ROWS.flatMap(([, price], index) =>
    price
      ? buildLine(
          price,
          PAPER_WIDTH - price.length * CHARACTER_SIZE,
          index * ROW_PITCH,
          transform,
        )
      : [],
  );
  return [...labels, ...prices];
}

describe('rebuildRows', () => {
  it('joins each label with the price beside it', () => {
    expect(rebuildRows(buildLines())).toEqual(EXPECTED_ROWS);
  });

  it.each([2, -5, 10, -25, 90, 183, 265])(
    'reads a photo rotated by %d degrees',
    degrees => {
      const cosine = Math.cos((degrees * Math.PI) / 180);
      const sine = Math.sin((degrees * Math.PI) / 180);
      const lines = buildLines((x, y) => [
        x * cosine - y * sine,
        x * sine + y * cosine,
      ]);

      expect(rebuildRows(lines)).toEqual(EXPECTED_ROWS);
    },
  );

  it('follows a slope that changes from top to bottom', () => {
    const lines = buildLines((x, y) => [x, y + (x * (y - 250)) / 3000]);

    expect(rebuildRows(lines)).toEqual(EXPECTED_ROWS);
  });

  it('keeps the other rows intact when a price is missing', () => {
    const lines = buildLines().filter(line => line.text !== '¥128');

    expect(rebuildRows(lines).slice(1, 4)).toEqual([
      '北海道の低脂肪牛乳 ¥198',
      'にら',
      '国産豚こま切れ肉 ¥480',
    ]);
  });

  it('keeps the order of lines without frames', () => {
    expect(rebuildRows([{text: '合計'}, {text: '¥100'}])).toEqual([
      '合計',
      '¥100',
    ]);
  });
});
