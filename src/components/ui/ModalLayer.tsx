import {useLayoutEffect, type PropsWithChildren, type ReactNode} from 'react';
import {Keyboard, Pressable, StyleSheet, View} from 'react-native';

import {Entrance} from './Entrance';
import {useBackButton} from './useBackButton';

interface ModalLayerProps extends PropsWithChildren {
  label: string;
  /** Called on a backdrop press and on Android's Back button. */
  onDismiss(): unknown;
  /** Hides the layer from screen readers while another one is above it. */
  isInactive?: boolean;
  className?: string;
}

/** Rendered before the content, so its effect does not blur a field with `autoFocus`. */
function Backdrop({onPress}: {onPress(): unknown}): ReactNode {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Entrance style={StyleSheet.absoluteFill}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="flex-1 bg-scrim/60"
        onPress={onPress}
      />
    </Entrance>
  );
}

/** The backdrop of sheets and dialogs. A native `Modal` would draw above the lock screen. */
export function ModalLayer({
  label,
  onDismiss,
  isInactive = false,
  className = '',
  children,
}: ModalLayerProps): ReactNode {
  useBackButton(onDismiss);
  return (
    <View
      // A flattened view would not receive the VoiceOver escape gesture.
      collapsable={false}
      role="dialog"
      aria-modal={!isInactive}
      aria-hidden={isInactive}
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      className={`absolute inset-0 ${className}`}>
      <Backdrop onPress={onDismiss} />
      {children}
    </View>
  );
}
