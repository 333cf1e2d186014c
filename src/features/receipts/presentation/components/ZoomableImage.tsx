import {Image} from 'expo-image';
import {useState, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import {getZoomLayout, type Size} from '../../domain/zoom';
import {useZoomGesture} from '../hooks/useZoomGesture';

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError(): void;
}

/** Fills its parent, and responds to pinch, double-tap and pan. */
export function ZoomableImage({
  uri,
  label,
  onError,
}: ZoomableImageProps): ReactNode {
  const windowSize = useWindowDimensions();
  const [viewportSize, setViewportSize] = useState<Size>(windowSize);
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const {gesture, animatedStyle} = useZoomGesture(
    getZoomLayout(viewportSize, imageSize ?? viewportSize),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={event => setViewportSize(event.nativeEvent.layout)}>
        <Animated.View
          style={[{flex: 1, pointerEvents: 'none'}, animatedStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{uri}}
            contentFit="contain"
            cachePolicy="memory"
            // An image decoded at the view's size would blur when zoomed.
            allowDownscaling={false}
            style={{flex: 1}}
            onLoad={({source}) => setImageSize(source)}
            onError={onError}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
