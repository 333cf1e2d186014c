import {createWorker, OEM, type Line} from 'tesseract.js';

import type {
  RecognizedLine,
  RecognizedText,
  TextReader,
} from '@/services/textReader';

/** tesseract.js reads flat scans well and phone photos poorly. */
export const textReader: TextReader = {
  async read(imageUri: string): Promise<RecognizedText> {
    const worker = await createWorker('jpn', OEM.LSTM_ONLY, {
      workerPath: '/vendor/worker.min.js',
      corePath: '/vendor/tesseract-core-simd-lstm.wasm.js',
      langPath: '/vendor',
      cacheMethod: 'none',
    });
    try {
      // The default puts a space between Japanese words, which the phones' readers do not.
      await worker.setParameters({preserve_interword_spaces: '1'});
      const {data} = await worker.recognize(imageUri, {}, {blocks: true});
      const lines = (data.blocks ?? [])
        .flatMap(block => block.paragraphs)
        .flatMap(paragraph => paragraph.lines)
        .map(toRecognizedLine);
      return {text: lines.map(line => line.text).join('\n'), lines};
    } finally {
      await worker.terminate();
    }
  },
};

function toRecognizedLine({text, bbox}: Line): RecognizedLine {
  const {x0, y0, x1, y1} = bbox;
  return {
    text: text.trim(),
    frame: {left: x0, top: y0, width: x1 - x0, height: y1 - y0},
  };
}
