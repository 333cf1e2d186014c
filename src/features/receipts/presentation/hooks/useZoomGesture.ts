import type {ViewStyle} from 'react-native';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {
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
  type ZoomLayout,
} from '../../domain/zoom';

interface ZoomGesture {
  gesture: ComposedGesture;
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

export function useZoomGesture(layout: ZoomLayout): ZoomGesture {
  const zoom = useSharedValue(INITIAL_ZOOM);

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
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(event => {
      const {scale, x, y} = toggleZoom(zoom.get(), event, layout);
      zoom.set(withTiming({scale, x, y}, {duration: MOTION_DURATION_MS}));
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
