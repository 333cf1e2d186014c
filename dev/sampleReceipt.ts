import {format} from 'date-fns/format';

import {FONT_FAMILIES} from '@/theme/tokens';
import type {FakeFileSystem} from '@test/fakes/fakeFileSystem';

import {createCanvasContext, encodeJpeg} from './services/canvas';

const WIDTH = 720;
const HEIGHT = 1160;
const MARGIN = 64;
const ROW_HEIGHT = 64;
const BODY_FONT_SIZE = 36;

type Row = [label: string, amount: string];

const ITEM_ROWS: Row[] = [
  ['牛乳', '¥238'],
  ['たまご', '¥268'],
  ['豚こま切れ', '¥498'],
  ['ほうれん草', '¥178'],
  ['台所用洗剤', '¥398'],
];

const PAYMENT_ROWS: Row[] = [
  ['合計', '¥1,580'],
  ['お預り', '¥2,000'],
  ['お釣り', '¥420'],
];

/** Draws an invented store's receipt. The app's font must be loaded. */
export function drawSampleReceipt(date: Date = new Date()): HTMLCanvasElement {
  const context = createCanvasContext(WIDTH, HEIGHT);
  context.fillStyle = '#1c1917';
  drawCenteredText(context, 'スーパーこもれび', 130, 52);
  drawCenteredText(context, format(date, 'yyyy年M月d日 HH:mm'), 220);
  drawCenteredText(context, '領収書', 300);
  drawSeparator(context, 350);
  drawRows(context, ITEM_ROWS, 430);
  drawSeparator(context, 740);
  drawRows(context, PAYMENT_ROWS, 820);
  drawCenteredText(context, 'ありがとうございました', 1070);
  return context.canvas;
}

/** Resolves to the path of the receipt's JPEG in the temporary directory. */
export async function writeSampleReceipt(
  fileSystem: FakeFileSystem,
  date?: Date,
): Promise<string> {
  const bytes = await encodeJpeg(drawSampleReceipt(date));
  return fileSystem.writeTemporaryFile('sample-receipt.jpg', bytes);
}

function drawCenteredText(
  context: CanvasRenderingContext2D,
  text: string,
  baseline: number,
  fontSize: number = BODY_FONT_SIZE,
): void {
  context.font = `${fontSize}px ${FONT_FAMILIES.regular}`;
  context.textAlign = 'center';
  context.fillText(text, WIDTH / 2, baseline);
}

function drawRows(
  context: CanvasRenderingContext2D,
  rows: Row[],
  firstBaseline: number,
): void {
  context.font = `${BODY_FONT_SIZE}px ${FONT_FAMILIES.regular}`;
  rows.forEach(([label, amount], index) => {
    const baseline = firstBaseline + index * ROW_HEIGHT;
    context.textAlign = 'left';
    context.fillText(label, MARGIN, baseline);
    context.textAlign = 'right';
    context.fillText(amount, WIDTH - MARGIN, baseline);
  });
}

function drawSeparator(context: CanvasRenderingContext2D, top: number): void {
  context.fillRect(MARGIN, top, WIDTH - 2 * MARGIN, 2);
}
