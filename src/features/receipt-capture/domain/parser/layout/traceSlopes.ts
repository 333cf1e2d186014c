/** In vertical pixels per horizontal pixel: about 11 degrees. */
export const MAX_CANDIDATE_SLOPE = 0.2;
const STEPS_PER_SIDE = 20;

export const CANDIDATE_SLOPES = Array.from(
  {length: 2 * STEPS_PER_SIDE + 1},
  (_, index) => (index / STEPS_PER_SIDE - 1) * MAX_CANDIDATE_SLOPE,
);

/** A change of this size between two adjacent rows costs as much as one aligned price gains. */
const UNIT_COST_SLOPE_CHANGE = 0.04;
/** A wider gap between two prices allows no larger change. */
const MAX_ROW_DISTANCE = 4;
/** Bounds the search: how many candidates the slope may move by per row. */
const MAX_STEPS_PER_ROW = 3;

export interface SlopeEvidence {
  /** The vertical position, in text heights. */
  position: number;
  /** One score for each of `CANDIDATE_SLOPES`. */
  scores: number[];
}

export interface SlopeTrace {
  slopes: number[];
  score: number;
}

interface Path {
  slope: number;
  score: number;
  previous: Path | null;
}

function extendBestPath(
  paths: Path[],
  slope: number,
  rowDistance: number,
): Path {
  const best: Path = {slope, score: 0, previous: null};
  const costFactor = 1 / (UNIT_COST_SLOPE_CHANGE ** 2 * rowDistance);
  for (const path of paths) {
    const change = slope - path.slope;
    const score = path.score - change * change * costFactor;
    if (best.previous === null || score > best.score) {
      best.score = score;
      best.previous = path;
    }
  }
  return best;
}

/**
 * Chooses one slope for each element of `evidence` with the Viterbi algorithm.
 * Perspective and curled paper change the slope gradually, so sudden changes
 * are penalized.
 */
export function traceSlopes(evidence: SlopeEvidence[]): SlopeTrace {
  let paths: Path[] = [];
  let previousPosition = -Infinity;
  for (const {position, scores} of evidence) {
    const rowDistance = Math.min(
      Math.max(position - previousPosition, 1),
      MAX_ROW_DISTANCE,
    );
    const maxSteps = Math.round(rowDistance * MAX_STEPS_PER_ROW);
    paths = CANDIDATE_SLOPES.map((slope, index) => {
      const nearbyPaths = paths.slice(
        Math.max(0, index - maxSteps),
        index + maxSteps + 1,
      );
      const path = extendBestPath(nearbyPaths, slope, rowDistance);
      // Subtracting the square lets the smaller correction win a tie.
      path.score += (scores[index] ?? 0) - slope * slope;
      return path;
    });
    previousPosition = position;
  }

  const [bestPath = null] = paths.sort(
    (first, second) => second.score - first.score,
  );
  const slopes: number[] = [];
  for (let path = bestPath; path !== null; path = path.previous)
    slopes.push(path.slope);
  return {slopes: slopes.reverse(), score: bestPath?.score ?? 0};
}
