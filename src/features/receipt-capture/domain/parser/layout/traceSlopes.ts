/** A change of this size between two adjacent rows costs as much as one labelled price gains. */
const UNIT_COST_SLOPE_CHANGE = 0.04;
/** A wider gap between two prices allows no larger change. */
const MAX_ROW_DISTANCE = 4;
/** How many paths may continue past a price without giving it a label. */
const MAX_UNLABELLED_PATH_COUNT = 3;

export interface SlopeCandidate {
  /** In vertical pixels per horizontal pixel. */
  slope: number;
  score: number;
}

interface PriceEvidence {
  /** The vertical position of the price, in text heights. */
  position: number;
  candidates: SlopeCandidate[];
}

interface SlopeTrace {
  slopes: number[];
  score: number;
}

interface Path {
  /** Null until a price has a label. */
  slope: number | null;
  score: number;
  previous: Path | null;
}

const EMPTY_PATH: Path = {slope: null, score: 0, previous: null};

function sortBestFirst(paths: Path[]): Path[] {
  return [...paths].sort((first, second) => second.score - first.score);
}

function extendBestPath(
  paths: Path[],
  {slope, score}: SlopeCandidate,
  rowDistance: number,
): Path {
  return paths
    .map(previous => {
      const change =
        (slope - (previous.slope ?? slope)) / UNIT_COST_SLOPE_CHANGE;
      return {
        slope,
        score: previous.score + score - (change * change) / rowDistance,
        previous,
      };
    })
    .reduce((best, path) => (path.score > best.score ? path : best));
}

/**
 * Chooses one slope for each price with the Viterbi algorithm. Perspective and
 * curled paper change the slope gradually, so sudden changes are penalized.
 */
export function traceSlopes(prices: PriceEvidence[]): SlopeTrace {
  let paths = [EMPTY_PATH];
  let previousPosition = -Infinity;
  for (const {position, candidates} of prices) {
    const rowDistance = Math.min(
      Math.max(position - previousPosition, 1),
      MAX_ROW_DISTANCE,
    );
    const labelledPaths = candidates.map(candidate =>
      extendBestPath(paths, candidate, rowDistance),
    );
    const unlabelledPaths = paths
      .slice(0, MAX_UNLABELLED_PATH_COUNT)
      .map(previous => ({
        slope: previous.slope,
        score: previous.score,
        previous,
      }));
    paths = sortBestFirst([...labelledPaths, ...unlabelledPaths]);
    previousPosition = position;
  }

  const [bestPath = EMPTY_PATH] = paths;
  const slopes: number[] = [];
  for (let path = bestPath; path.previous !== null; path = path.previous) {
    slopes.push(path.slope ?? slopes.at(-1) ?? 0);
  }
  return {slopes: slopes.reverse(), score: bestPath.score};
}
