import type {ImageProcessor} from '@/services/imageProcessor';
import type {FakeFileSystem} from '@test/fakes/fakeFileSystem';

import {createCanvasContext, encodeJpeg} from './canvas';

const MAX_IMAGE_WIDTH = 1600;

export function createImageProcessor(
  fileSystem: FakeFileSystem,
): ImageProcessor {
  return {
    async normalizeImage(
      sourcePath: string,
      targetPath: string,
    ): Promise<void> {
      // The browser applies the EXIF orientation when it decodes the image.
      const image = new Image();
      image.src = fileSystem.getUri(sourcePath);
      await image.decode();

      const width = Math.min(image.width, MAX_IMAGE_WIDTH);
      const height = Math.round((image.height * width) / image.width);
      const context = createCanvasContext(width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, width, height);
      await fileSystem.writeBytes(targetPath, await encodeJpeg(context.canvas));
    },
  };
}
