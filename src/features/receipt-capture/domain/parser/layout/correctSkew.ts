import {listSlopeCandidates} from './listSlopeCandidates';
import {getMedian, sortTopToBottom, type TextBox} from './textBox';
import {traceSlopes} from './traceSlopes';

/** Slopes are vertical pixels per horizontal pixel: about 6 and 35 degrees. */
const MIN_BASE_SLOPE = 0.1;
const MAX_BASE_SLOPE = 0.7;
/** How many boxes above and below a price are searched for its label. */
const NEARBY_BOX_COUNT = 10;

export interface LevelledLayout {
  boxes: TextBox[];
  textHeight: number;
  score: number;
}

/** The frame of a tilted line grows taller with its width, whichever way the line tilts. */
function listBaseSlopes(boxes: TextBox[]): number[] {
  const sortedBoxes = [...boxes].sort(
    (first, second) => first.width - second.width,
  );
  const sampleSize = Math.ceil(boxes.length / 3);
  const narrowBoxes = sortedBoxes.slice(0, sampleSize);
  const wideBoxes = sortedBoxes.slice(-sampleSize);
  const getIncrease = (side: 'width' | 'height'): number =>
    getMedian(wideBoxes.map(box => box[side])) -
    getMedian(narrowBoxes.map(box => box[side]));
  const slope = getIncrease('height') / getIncrease('width');
  return slope >= MIN_BASE_SLOPE && slope <= MAX_BASE_SLOPE
    ? [slope, -slope]
    : [];
}

/** Moves each box along the slope of the nearest price, to its height in the price column. */
function projectOntoPriceColumn(
  sortedBoxes: TextBox[],
  slopes: number[],
): TextBox[] {
  const prices = sortedBoxes.filter(box => box.row.kind === 'price');
  const columnX = getMedian(prices.map(price => price.x));
  let priceIndex = 0;
  return sortedBoxes.map(box => {
    const getDistance = (index: number): number =>
      Math.abs((prices[index]?.y ?? Infinity) - box.y);
    while (
      priceIndex + 1 < prices.length &&
      getDistance(priceIndex + 1) <= getDistance(priceIndex)
    )
      priceIndex++;
    return {...box, y: box.y + (slopes[priceIndex] ?? 0) * (columnX - box.x)};
  });
}

function levelBoxes(skewedBoxes: TextBox[], baseSlope: number): LevelledLayout {
  const boxes = sortTopToBottom(
    skewedBoxes.map(box => ({
      ...box,
      x: box.x + baseSlope * box.y,
      y: box.y - baseSlope * box.x,
    })),
  );
  const textHeight = getMedian(
    boxes.map(box => box.height - box.width * Math.abs(baseSlope)),
  );
  const {slopes, score} = traceSlopes(
    boxes.flatMap((box, index) => {
      if (box.row.kind !== 'price' || textHeight <= 0) return [];
      const nearbyBoxes = boxes.slice(
        Math.max(0, index - NEARBY_BOX_COUNT),
        index + NEARBY_BOX_COUNT + 1,
      );
      return {
        position: box.y / textHeight,
        candidates: listSlopeCandidates(box, nearbyBoxes, baseSlope),
      };
    }),
  );
  return {boxes: projectOntoPriceColumn(boxes, slopes), textHeight, score};
}

/**
 * Moves the boxes so that those of one printed row have about the same `y`.
 * A base slope removes the tilt of the whole photo, then each price corrects
 * the rows around it.
 */
export function correctSkew(boxes: TextBox[]): LevelledLayout {
  return listBaseSlopes(boxes)
    .map(baseSlope => levelBoxes(boxes, baseSlope))
    .reduce(
      (best, layout) => (layout.score > best.score ? layout : best),
      levelBoxes(boxes, 0),
    );
}
