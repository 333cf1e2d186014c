import type {ReactNode} from 'react';
import {View} from 'react-native';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-card border-l-[3px] border-t-[3px]',
  'right-0 top-0 rounded-tr-card border-r-[3px] border-t-[3px]',
  'bottom-0 left-0 rounded-bl-card border-b-[3px] border-l-[3px]',
  'bottom-0 right-0 rounded-br-card border-b-[3px] border-r-[3px]',
];

/** Four corner marks. Touches pass through to the camera, which focuses on a tap. */
export function FramingGuide({className}: {className: string}): ReactNode {
  return (
    <View aria-hidden className={`pointer-events-none ${className}`}>
      {CORNER_CLASSES.map(cornerClass => (
        <View
          key={cornerClass}
          className={`absolute h-9 w-9 border-on-inverse-primary ${cornerClass}`}
        />
      ))}
    </View>
  );
}
