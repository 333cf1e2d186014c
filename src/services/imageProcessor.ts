export interface ImageProcessor {
  /**
   * Writes an upright, width-limited JPEG without EXIF data to `targetPath`, whose directory
   * must exist. Rejects when `sourcePath` cannot be decoded.
   */
  normalizeImage(sourcePath: string, targetPath: string): Promise<void>;
}
