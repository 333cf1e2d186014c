import {createWorker, OEM, type Line, type Worker} from 'tesseract.js';

import type {
  RecognizedLine,
  RecognizedText,
  TextReader,
} from '@/services/textReader';

let sharedWorker: Promise<Worker> | undefined;

async function startWorker(): Promise<Worker> {
  const worker = await createWorker('jpn', OEM.LSTM_ONLY, {
    workerPath: '/vendor/worker.min.js',
    corePath: '/vendor',
    langPath: '/vendor',
    cacheMethod: 'none',
  });
  // The default puts a space between Japanese words, which the phones' readers do not.
  await worker.setParameters({preserve_interword_spaces: '1'});
  return worker;
}

/** The camera and the photo picker call it early, so that loading is outside the read timeout. */
export function loadTextReader(): Promise<Worker> {
  sharedWorker ??= startWorker();
  return sharedWorker;
}

/** tesseract.js reads flat scans well and phone photos poorly. */
export const textReader: TextReader = {
  async read(imageUri: string): Promise<RecognizedText> {
    const worker = await loadTextReader();
    const {data} = await worker.recognize(imageUri, {}, {blocks: true});
    const lines = (data.blocks ?? [])
      .flatMap(block => block.paragraphs)
      .flatMap(paragraph => paragraph.lines)
      .map(toRecognizedLine);
    return {text: lines.map(line => line.text).join('\n'), lines};
  },
};

function toRecognizedLine({text, bbox}: Line): RecognizedLine {
  const {x0, y0, x1, y1} = bbox;
  return {
    text: text.trim(),
    frame: {left: x0, top: y0, width: x1 - x0, height: y1 - y0},
  };
}
