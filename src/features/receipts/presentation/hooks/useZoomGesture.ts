import type {ViewStyle} from 'react-native';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {MOTION_DURATION_MS} from '@/theme/tokens';

import {
  clampZoom,
  INITIAL_ZOOM,
  scaleZoom,
  toggleZoom,
  type Zoom,
  type ZoomLayout,
} from '../../domain/zoom';

const FLING_DURATION_MS = 400;
/** In seconds. Constant deceleration covers half the distance of constant velocity. */
const FLING_DISTANCE_PER_VELOCITY = FLING_DURATION_MS / 1_000 / 2;

interface ZoomGesture {
  gesture: ComposedGesture;
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

export function useZoomGesture(layout: ZoomLayout): ZoomGesture {
  const zoom = useSharedValue(INITIAL_ZOOM);

  function animateZoom({scale, x, y}: Zoom, duration: number): void {
    'worklet';
    zoom.set(
      withTiming({scale, x, y}, {duration, easing: Easing.out(Easing.quad)}),
    );
  }

  const pinch = Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) => {
    zoom.set(
      scaleZoom(zoom.get(), scaleChange, {x: focalX, y: focalY}, layout),
    );
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({changeX, changeY}) => {
      const {scale, x, y} = zoom.get();
      zoom.set(clampZoom({scale, x: x + changeX, y: y + changeY}, layout));
    })
    .onEnd(({velocityX, velocityY}) => {
      const {scale, x, y} = zoom.get();
      const target = {
        scale,
        x: x + velocityX * FLING_DISTANCE_PER_VELOCITY,
        y: y + velocityY * FLING_DISTANCE_PER_VELOCITY,
      };
      animateZoom(clampZoom(target, layout), FLING_DURATION_MS);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(event => {
      animateZoom(toggleZoom(zoom.get(), event, layout), MOTION_DURATION_MS);
    });

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => {
    const {scale, x, y} = zoom.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    animatedStyle,
  };
}
