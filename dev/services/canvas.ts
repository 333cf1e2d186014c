const JPEG_QUALITY = 0.8;

/** The canvas starts white, because JPEG encodes transparent pixels as black. */
export function createCanvasContext(
  width: number,
  height: number,
): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = width;
  canvas.height = height;
  const context = canvas.getContext('2d');
  if (!context)
    throw new Error(`Cannot create a canvas of ${width} × ${height} pixels`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  return context;
}

export async function encodeJpeg(
  canvas: HTMLCanvasElement,
): Promise<Uint8Array> {
  const blob = await new Promise<Blob | null>(resolve => {
    canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY);
  });
  if (!blob) {
    throw new Error(
      `Cannot encode a canvas of ${canvas.width} × ${canvas.height} pixels`,
    );
  }
  return new Uint8Array(await blob.arrayBuffer());
}
