import {sumBy} from '../../../../../utils/collections';
import {getMedian, type TextBox} from './textBox';

/** A shorter line can be taller than it is wide when upright. */
const MIN_ELONGATED_TEXT_LENGTH = 4;
const MIN_PRICE_COLUMN_SIZE = 3;

/** Matches `¥1,580)` and `198※`. */
const PRICE_ONLY_PATTERN = /^[-*]?(?:¥[\d,]+|(?:\d+,)?\d{2,3})\D?$/;

function isSideways(boxes: TextBox[]): boolean {
  const longBoxes = boxes.filter(
    box => box.text.length >= MIN_ELONGATED_TEXT_LENGTH,
  );
  const tallBoxes = longBoxes.filter(box => box.height > box.width);
  return tallBoxes.length > longBoxes.length / 2;
}

function isReadBottomToTop(boxes: TextBox[]): boolean {
  const directions = boxes.map((box, index) =>
    Math.sign(box.y - (boxes[index - 1] ?? box).y),
  );
  return sumBy(directions, direction => direction) < -boxes.length / 2;
}

/** Prices are printed to the right of their labels. Without a price column, reading order decides. */
function isUpsideDown(boxes: TextBox[]): boolean {
  const prices = boxes.filter(box => PRICE_ONLY_PATTERN.test(box.text));
  const labels = boxes.filter(box => !PRICE_ONLY_PATTERN.test(box.text));
  const hasPriceColumn =
    labels.length > 0 &&
    prices.length >= Math.min(MIN_PRICE_COLUMN_SIZE, labels.length);
  if (!hasPriceColumn) return isReadBottomToTop(boxes);
  return (
    getMedian(prices.map(box => box.x)) < getMedian(labels.map(box => box.x))
  );
}

function rotateQuarterTurn(box: TextBox): TextBox {
  return {
    text: box.text,
    x: box.y,
    y: -box.x,
    width: box.height,
    height: box.width,
  };
}

function rotateHalfTurn(box: TextBox): TextBox {
  return {...box, x: -box.x, y: -box.y};
}

/** Undoes a rotation of the photo by 90, 180 or 270 degrees. */
export function rotateUpright(boxes: TextBox[]): TextBox[] {
  const horizontalBoxes = isSideways(boxes)
    ? boxes.map(rotateQuarterTurn)
    : boxes;
  return isUpsideDown(horizontalBoxes)
    ? horizontalBoxes.map(rotateHalfTurn)
    : horizontalBoxes;
}
