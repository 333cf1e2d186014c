/** The start-of-image and end-of-image markers, with no pixels between them. */
export const EMPTY_JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
