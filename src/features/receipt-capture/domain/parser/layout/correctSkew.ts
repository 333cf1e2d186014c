import {areSideBySide, getMedian, type TextBox} from './textBox';

/** Slopes are vertical pixels per horizontal pixel; 0.6 is about 30 degrees. */
const MAX_SLOPE = 0.6;
const SLOPE_STEP = 0.01;
const PERSPECTIVE_STEP = 0.02;
const STEP_COUNT = 10;
const MIN_HEIGHT_RATIO = 0.15;

/** Returns 0 first, then ever larger offsets, so that a tie goes to the smallest correction. */
function listOffsets(step: number): number[] {
  const offsets = [0];
  for (let index = 1; index <= STEP_COUNT; index++) {
    offsets.push(index * step, -index * step);
  }
  return offsets;
}

/** The frame of a tilted line grows taller with its width, whichever way the line tilts. */
function estimateAbsoluteSlope(boxes: TextBox[]): number {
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
  return slope > 0 && slope <= MAX_SLOPE ? slope : 0;
}

/** Counts the side-by-side neighbours, each weighted by how level the two are. */
function measureAlignment(boxes: TextBox[], tolerance: number): number {
  const sortedBoxes = [...boxes].sort((first, second) => first.y - second.y);
  return sortedBoxes.reduce((alignment, box, index) => {
    const nextBox = sortedBoxes[index + 1];
    if (!nextBox || !areSideBySide(box, nextBox)) return alignment;
    return alignment + Math.max(0, 1 - (nextBox.y - box.y) / tolerance);
  }, 0);
}

/** Returns 0 when no candidate has a positive score. */
function findBestCandidate(
  candidates: number[],
  getScore: (candidate: number) => number,
): number {
  let best = {candidate: 0, score: 0};
  for (const candidate of candidates) {
    const score = getScore(candidate);
    if (score > best.score) best = {candidate, score};
  }
  return best.candidate;
}

function shrinkToTextHeight(
  boxes: TextBox[],
  absoluteSlope: number,
): TextBox[] {
  return boxes.map(({text, x, y, width, height}) => ({
    text,
    x,
    y,
    width,
    height: Math.max(height - width * absoluteSlope, height * MIN_HEIGHT_RATIO),
  }));
}

function removeSlope(boxes: TextBox[], slope: number): TextBox[] {
  return boxes.map(({text, x, y, width, height}) => ({
    text,
    x: x + slope * y,
    y: y - slope * x,
    width,
    height,
  }));
}

/** `slopeChange` is the slope of the bottom row minus that of the top row. */
function removePerspective(boxes: TextBox[], slopeChange: number): TextBox[] {
  const top = boxes.reduce(
    (minimum, box) => Math.min(minimum, box.y),
    Infinity,
  );
  const bottom = boxes.reduce(
    (maximum, box) => Math.max(maximum, box.y),
    top + 1,
  );
  const centerX = boxes.reduce((sum, box) => sum + box.x, 0) / boxes.length;
  const centerY = boxes.reduce((sum, box) => sum + box.y, 0) / boxes.length;
  return boxes.map(({text, x, y, width, height}) => {
    const slope = (slopeChange * (y - centerY)) / (bottom - top);
    return {text, x, y: y - slope * (x - centerX), width, height};
  });
}

/** Moves the boxes so that those of one printed row have about the same `y`. */
export function correctSkew(skewedBoxes: TextBox[]): TextBox[] {
  const absoluteSlope = estimateAbsoluteSlope(skewedBoxes);
  const boxes = shrinkToTextHeight(skewedBoxes, absoluteSlope);
  const tolerance = getMedian(boxes.map(box => box.height)) / 2;

  // A slope that shifts every price by one row aligns almost as well as the
  // true one, so a slope counts less the further it is from the estimate.
  const slope = findBestCandidate(
    listOffsets(SLOPE_STEP)
      .map(offset => absoluteSlope + offset)
      .filter(candidate => candidate >= 0)
      .flatMap(candidate => [candidate, -candidate]),
    candidate =>
      measureAlignment(removeSlope(boxes, candidate), tolerance) *
      (1 - Math.abs(Math.abs(candidate) - absoluteSlope)),
  );
  const levelBoxes = removeSlope(boxes, slope);

  const slopeChange = findBestCandidate(
    listOffsets(PERSPECTIVE_STEP),
    candidate =>
      measureAlignment(removePerspective(levelBoxes, candidate), tolerance),
  );
  return removePerspective(levelBoxes, slopeChange);
}
