/** In image pixels, from the top-left corner. */
export interface TextFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface RecognizedLine {
  text: string;
  frame?: TextFrame;
}

export interface RecognizedText {
  text: string;
  lines: RecognizedLine[];
}

/** On-device text recognition. A read cannot be cancelled. */
export interface TextReader {
  read(imageUri: string): Promise<RecognizedText>;
}
