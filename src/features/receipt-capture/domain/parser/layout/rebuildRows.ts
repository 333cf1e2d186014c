import type {RecognizedLine} from '../../../../../services/textReader';
import {classifyRow} from '../rows/classifyRow';
import {correctSkew, type LevelledLayout} from './correctSkew';
import {rotateUpright} from './rotateUpright';
import {areSideBySide, sortTopToBottom, type TextBox} from './textBox';

const MAX_BOXES_PER_ROW = 8;
/** As a fraction of the text height. */
const MAX_VERTICAL_DISTANCE = 0.7;

interface BoxPair {
  upper: TextBox;
  lower: TextBox;
  distance: number;
}

function hasFrame(line: RecognizedLine): line is Required<RecognizedLine> {
  if (!line.frame) return false;
  const {left, top, width, height} = line.frame;
  return (
    Number.isFinite(left + top + width + height) && width > 0 && height > 0
  );
}

function toTextBox({text, frame}: Required<RecognizedLine>): TextBox {
  const {left, top, width, height} = frame;
  return {
    row: classifyRow(text),
    x: left + width / 2,
    y: top + height / 2,
    width,
    height,
  };
}

/** Returns the pairs that could share a row, the most level pair first. */
function listLevelPairs(sortedBoxes: TextBox[], textHeight: number): BoxPair[] {
  const maxDistance = textHeight * MAX_VERTICAL_DISTANCE;
  return sortedBoxes
    .flatMap((upper, index) =>
      sortedBoxes
        .slice(index + 1, index + MAX_BOXES_PER_ROW)
        .map(lower => ({upper, lower, distance: lower.y - upper.y}))
        .filter(pair => pair.distance <= maxDistance),
    )
    .sort((first, second) => first.distance - second.distance);
}

function canMergeRows(first: TextBox[], second: TextBox[]): boolean {
  return (
    first !== second &&
    first.length + second.length <= MAX_BOXES_PER_ROW &&
    first.every(box => second.every(otherBox => areSideBySide(box, otherBox)))
  );
}

function groupIntoRows({boxes, textHeight}: LevelledLayout): TextBox[][] {
  const sortedBoxes = sortTopToBottom(boxes);
  const rowByBox = new Map(sortedBoxes.map(box => [box, [box]]));
  for (const {upper, lower} of listLevelPairs(sortedBoxes, textHeight)) {
    const upperRow = rowByBox.get(upper) ?? [];
    const lowerRow = rowByBox.get(lower) ?? [];
    if (!canMergeRows(upperRow, lowerRow)) continue;
    const mergedRow = [...upperRow, ...lowerRow].sort(
      (first, second) => first.x - second.x,
    );
    for (const box of mergedRow) rowByBox.set(box, mergedRow);
  }
  return [...new Set(rowByBox.values())];
}

/**
 * Returns the text of each printed row, top to bottom. When most lines have no
 * frame, the recognizer's order is kept.
 */
export function rebuildRows(lines: RecognizedLine[]): string[] {
  const boxes = lines.filter(hasFrame).map(toTextBox);
  if (boxes.length <= lines.length / 2) return lines.map(line => line.text);
  const rows = groupIntoRows(correctSkew(rotateUpright(boxes)));
  return [
    ...rows.map(rowBoxes => rowBoxes.map(box => box.row.text).join(' ')),
    ...lines.filter(line => !hasFrame(line)).map(line => line.text),
  ];
}
