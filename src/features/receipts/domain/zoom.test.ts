import {
  clampZoom,
  getZoomLayout,
  INITIAL_ZOOM,
  scaleZoom,
  toggleZoom,
} from './zoom';

const VIEWPORT = {width: 400, height: 800};
const CENTER = {x: 200, y: 400};
const FULL_LAYOUT = getZoomLayout(VIEWPORT, {width: 1_600, height: 3_200});
const LONG_LAYOUT = getZoomLayout(VIEWPORT, {width: 800, height: 6_400});

it('keeps the point under the fingers stationary', () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, {x: 100, y: 100}, FULL_LAYOUT)).toEqual({
    scale: 2,
    x: 100,
    y: 300,
  });
});

it('stops zooming out at the whole image', () => {
  expect(scaleZoom({scale: 2, x: 50, y: 50}, 0.1, CENTER, FULL_LAYOUT)).toEqual(
    {scale: 1, x: 0, y: 0},
  );
});

it('stops zooming in at six viewport widths', () => {
  expect(scaleZoom(INITIAL_ZOOM, 100, CENTER, FULL_LAYOUT).scale).toBe(6);
});

it('stops a pan at the edge of the image', () => {
  expect(clampZoom({scale: 2, x: 999, y: -999}, FULL_LAYOUT)).toEqual({
    scale: 2,
    x: 200,
    y: -400,
  });
});

it('centers an image that is narrower than the viewport', () => {
  expect(clampZoom({scale: 2, x: 50, y: 0}, LONG_LAYOUT).x).toBe(0);
});

it('fills the width with a long receipt on a double tap', () => {
  expect(toggleZoom(INITIAL_ZOOM, CENTER, LONG_LAYOUT).scale).toBe(4);
});

it('zooms out on a second double tap', () => {
  expect(toggleZoom({scale: 2.5, x: 10, y: 10}, CENTER, FULL_LAYOUT)).toEqual({
    scale: 1,
    x: 0,
    y: 0,
  });
});
