import {sumBy} from '../../../../../utils/collections';
import {hasDefinitePrice} from '../rows/row';
import {getMedian, type TextBox} from './textBox';

/** A shorter line can be taller than it is wide when upright. */
const MIN_ELONGATED_TEXT_LENGTH = 4;
const MIN_PRICE_COLUMN_SIZE = 3;

function isSideways(boxes: TextBox[]): boolean {
  const longBoxes = boxes.filter(
    box => box.row.text.length >= MIN_ELONGATED_TEXT_LENGTH,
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
  const prices = boxes.filter(
    ({row}) => row.kind === 'price' && hasDefinitePrice(row),
  );
  const labels = boxes.filter(({row}) => row.kind !== 'price');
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
    row: box.row,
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
