import type {RecognizedText, TextReader} from '@/services/textReader';

export interface FakeTextReader extends TextReader {
  /** A pending promise keeps the read in progress. */
  result: RecognizedText | Promise<RecognizedText>;
  /** While set, `read` rejects with it. */
  error: Error | null;
  /** Sets `result` to the lines of `text`, without frames. */
  setText(text: string): void;
}

export function createFakeTextReader(): FakeTextReader {
  const reader: FakeTextReader = {
    result: buildRecognizedText('合計 ¥1,580'),
    error: null,

    setText(text: string): void {
      reader.result = buildRecognizedText(text);
    },

    async read(imageUri: string): Promise<RecognizedText> {
      if (!imageUri.startsWith('file://')) {
        throw new Error(`imageUri must be a file URI, received ${imageUri}`);
      }
      if (reader.error) throw reader.error;
      return reader.result;
    },
  };
  return reader;
}

function buildRecognizedText(text: string): RecognizedText {
  return {text, lines: text.split('\n').map(line => ({text: line}))};
}
