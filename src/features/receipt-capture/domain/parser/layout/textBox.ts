import type {Row} from '../rows/row';

/** A recognized line, positioned by its centre. */
export interface TextBox {
  /** The line, classified as if it were a whole row. */
  row: Row;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns 0 when `values` is empty. */
export function getMedian(values: number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor(sortedValues.length / 2)] ?? 0;
}

export function sortTopToBottom(boxes: TextBox[]): TextBox[] {
  return [...boxes].sort((first, second) => first.y - second.y);
}

/** Frames are loose, so neighbours on one row may overlap by up to a character. */
export function areSideBySide(first: TextBox, second: TextBox): boolean {
  const overlap =
    (first.width + second.width) / 2 - Math.abs(first.x - second.x);
  return (
    overlap <
    Math.min(first.height, second.height, first.width / 2, second.width / 2)
  );
}
