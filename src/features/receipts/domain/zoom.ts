// These functions are worklets, because gesture callbacks run on the UI thread.

export interface Size {
  width: number;
  height: number;
}

/** In points, from the viewport's top-left corner. */
interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the image's center from the viewport's center, in points. */
export interface Zoom extends Point {
  scale: number;
}

export interface ZoomLayout {
  viewport: Size;
  /** The image at scale 1. */
  content: Size;
}

export const INITIAL_ZOOM: Zoom = {scale: 1, x: 0, y: 0};

const MIN_DOUBLE_TAP_SCALE = 2.5;
const MAX_VIEWPORT_WIDTH_COUNT = 6;

/** Fits the whole image inside the viewport. */
export function getZoomLayout(viewport: Size, image: Size): ZoomLayout {
  const ratio = Math.min(
    viewport.width / image.width,
    viewport.height / image.height,
  );
  return {
    viewport,
    content: {width: image.width * ratio, height: image.height * ratio},
  };
}

function getFullWidthScale({viewport, content}: ZoomLayout): number {
  'worklet';
  return viewport.width / content.width;
}

function clampOffset(
  offset: number,
  contentLength: number,
  viewportLength: number,
): number {
  'worklet';
  const maxOffset = (contentLength - viewportLength) / 2;
  return maxOffset > 0 ? Math.min(Math.max(offset, -maxOffset), maxOffset) : 0;
}

/** Stops the image's edges at the viewport's edges, and centers an axis that fits. */
export function clampZoom(
  {scale, x, y}: Zoom,
  {viewport, content}: ZoomLayout,
): Zoom {
  'worklet';
  return {
    scale,
    x: clampOffset(x, content.width * scale, viewport.width),
    y: clampOffset(y, content.height * scale, viewport.height),
  };
}

/** Multiplies the scale by `factor`, keeping the part of the image at `focalPoint` stationary. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focalPoint: Point,
  layout: ZoomLayout,
): Zoom {
  'worklet';
  const maxScale = getFullWidthScale(layout) * MAX_VIEWPORT_WIDTH_COUNT;
  const scale = Math.min(Math.max(zoom.scale * factor, 1), maxScale);
  const focalX = focalPoint.x - layout.viewport.width / 2;
  const focalY = focalPoint.y - layout.viewport.height / 2;
  const x = focalX + ((zoom.x - focalX) * scale) / zoom.scale;
  const y = focalY + ((zoom.y - focalY) * scale) / zoom.scale;
  return clampZoom({scale, x, y}, layout);
}

/** Zooms out when zoomed in. Otherwise zooms in, until a long receipt at least fills the width. */
export function toggleZoom(
  zoom: Zoom,
  focalPoint: Point,
  layout: ZoomLayout,
): Zoom {
  'worklet';
  if (zoom.scale > 1) return INITIAL_ZOOM;
  const factor = Math.max(MIN_DOUBLE_TAP_SCALE, getFullWidthScale(layout));
  return scaleZoom(zoom, factor, focalPoint, layout);
}
