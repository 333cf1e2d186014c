import TextRecognition, {
  TextRecognitionScript,
} from '@react-native-ml-kit/text-recognition';

import type {RecognizedText, TextReader} from '../textReader';

/** Android only. The Japanese model also reads Latin text. */
export const mlKitTextReader: TextReader = {
  async read(imageUri: string): Promise<RecognizedText> {
    const result = await TextRecognition.recognize(
      imageUri,
      TextRecognitionScript.JAPANESE,
    );
    const lines = result.blocks
      .flatMap(block => block.lines)
      .map(({text, frame}) => ({text, frame}));
    return {text: result.text, lines};
  },
};
