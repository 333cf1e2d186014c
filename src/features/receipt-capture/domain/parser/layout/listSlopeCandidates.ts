import {canTakePrice, isSummaryRow, type Row} from '../rows/row';
import {areSideBySide, type TextBox} from './textBox';
import type {SlopeCandidate} from './traceSlopes';

/** About 11 degrees. */
const MAX_SLOPE = 0.2;
const CERTAIN_LABEL_SCORE = 1.5;
const POSSIBLE_LABEL_SCORE = 1;
const UNLIKELY_LABEL_SCORE = 0.1;
/** Frame heights are noisy, so they count less than wording. */
const HEIGHT_ERROR_WEIGHT = 1 / 3;

/** Whether the wording of `label` calls for a price like that of `priceRow`. */
function scoreWording(label: Row, priceRow: Row): number {
  const isDeduction = (priceRow.price?.amount ?? 0) < 0;
  if (label.kind === 'quantity' || label.kind === 'price')
    return POSSIBLE_LABEL_SCORE;
  if (!canTakePrice(label)) return UNLIKELY_LABEL_SCORE;
  if (label.kind === 'discount')
    return isDeduction ? CERTAIN_LABEL_SCORE : UNLIKELY_LABEL_SCORE;
  if (isSummaryRow(label))
    return isDeduction ? UNLIKELY_LABEL_SCORE : CERTAIN_LABEL_SCORE;
  return POSSIBLE_LABEL_SCORE;
}

/** A frame is as tall as its text plus its width times the slope, and one row has one text height. */
function scoreFrameHeights(
  label: TextBox,
  price: TextBox,
  slope: number,
): number {
  const expectedDifference = (label.width - price.width) * Math.abs(slope);
  const error = Math.abs(label.height - price.height - expectedDifference);
  return price.height / (price.height + error * HEIGHT_ERROR_WEIGHT);
}

/**
 * Returns the slope from each nearby label to `price`. Position alone cannot
 * tell the true slope from one that reaches the next row, so the score comes
 * from the wording and the frame heights. `baseSlope` has already been removed
 * from the positions.
 */
export function listSlopeCandidates(
  price: TextBox,
  nearbyBoxes: TextBox[],
  baseSlope: number,
): SlopeCandidate[] {
  return nearbyBoxes
    .filter(label => label.x < price.x && areSideBySide(label, price))
    .map(label => {
      const slope = (price.y - label.y) / (price.x - label.x);
      const labelScore =
        scoreWording(label.row, price.row) *
        scoreFrameHeights(label, price, baseSlope + slope);
      // Subtracting the square lets the smaller correction win a tie.
      return {slope, score: labelScore - slope * slope};
    })
    .filter(({slope}) => Math.abs(slope) <= MAX_SLOPE);
}
