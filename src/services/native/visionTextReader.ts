import {
  recognizeText,
  type VisionObservation,
} from '../../../modules/vision-text-recognition';
import type {RecognizedText, TextFrame, TextReader} from '../textReader';

function toPixelFrame(
  {x, y, width, height}: VisionObservation,
  imageWidth: number,
  imageHeight: number,
): TextFrame {
  return {
    left: Math.round(x * imageWidth),
    top: Math.round((1 - y - height) * imageHeight),
    width: Math.round(width * imageWidth),
    height: Math.round(height * imageHeight),
  };
}

/** iOS only. */
export const visionTextReader: TextReader = {
  async read(imageUri: string): Promise<RecognizedText> {
    const {imageWidth, imageHeight, observations} =
      await recognizeText(imageUri);
    const lines = observations.map(observation => ({
      text: observation.text,
      frame: toPixelFrame(observation, imageWidth, imageHeight),
    }));
    return {text: lines.map(line => line.text).join('\n'), lines};
  },
};
