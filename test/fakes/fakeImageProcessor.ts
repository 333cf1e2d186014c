import type {FileSystem} from '@/services/fileSystem';
import type {ImageProcessor} from '@/services/imageProcessor';

export interface FakeImageProcessor extends ImageProcessor {
  /** While set, `normalizeImage` rejects with it. */
  error: Error | null;
}

/** Copies the image unchanged. */
export function createFakeImageProcessor(
  fileSystem: FileSystem,
): FakeImageProcessor {
  const processor: FakeImageProcessor = {
    error: null,

    async normalizeImage(
      sourcePath: string,
      targetPath: string,
    ): Promise<void> {
      if (processor.error) throw processor.error;
      await fileSystem.copyFile(sourcePath, targetPath);
    },
  };
  return processor;
}
