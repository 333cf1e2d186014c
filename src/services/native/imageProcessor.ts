import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import type {ImageProcessor} from '../imageProcessor';
import {moveOrDelete} from './fileSystem';
import {toFilePath, toFileUri} from './paths';

/** The height has no limit, so that the text of a long receipt stays legible. */
const MAX_WIDTH_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

async function renderWithinMaxWidth(
  context: ImageManipulatorContext,
): Promise<ImageRef> {
  const image = await context.renderAsync();
  if (image.width <= MAX_WIDTH_PIXELS) return image;
  image.release();
  return context.resize({width: MAX_WIDTH_PIXELS}).renderAsync();
}

/** Decoding applies the EXIF orientation, and encoding copies no metadata from the source. */
export const imageProcessor: ImageProcessor = {
  async normalizeImage(sourcePath: string, targetPath: string): Promise<void> {
    const context = ImageManipulator.manipulate(toFileUri(sourcePath));
    let image: ImageRef | undefined;
    try {
      image = await renderWithinMaxWidth(context);
      const {uri} = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      await moveOrDelete(toFilePath(uri), targetPath);
    } finally {
      // A decoded 12-megapixel photo holds 48 MB of native memory.
      image?.release();
      context.release();
    }
  },
};
