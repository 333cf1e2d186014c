import {useEffect, useState} from 'react';
import {Keyboard, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The safe-area heights, in points, from which the form fits without scrolling. */
const TWO_ROW_MIN_HEIGHT = 645;
const FULL_KEYPAD_MIN_HEIGHT = 725;
const THREE_ROW_MIN_HEIGHT = 810;

/** Above this system text size, category names no longer fit a grid column. */
const GRID_MAX_FONT_SCALE = 1.1;

interface EntryFormLayout {
  categoryRowCount: number;
  isKeypadCompact: boolean;
  /** While true, the system keyboard replaces the keypad. */
  isNoteFocused: boolean;
  setIsNoteFocused(isFocused: boolean): void;
}

function getCategoryRowCount(safeAreaHeight: number): number {
  if (safeAreaHeight >= THREE_ROW_MIN_HEIGHT) return 3;
  return safeAreaHeight >= TWO_ROW_MIN_HEIGHT ? 2 : 1;
}

export function useEntryFormLayout(): EntryFormLayout {
  const {height, fontScale} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isNoteFocused, setIsNoteFocused] = useState(false);
  const safeAreaHeight = height - insets.top - insets.bottom;

  // Android's Back button hides the keyboard without blurring the input.
  useEffect(() => {
    if (!isNoteFocused) return undefined;
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      Keyboard.dismiss(),
    );
    return () => subscription.remove();
  }, [isNoteFocused]);

  return {
    categoryRowCount:
      fontScale > GRID_MAX_FONT_SCALE ? 1 : getCategoryRowCount(safeAreaHeight),
    isKeypadCompact: safeAreaHeight < FULL_KEYPAD_MIN_HEIGHT,
    isNoteFocused,
    setIsNoteFocused,
  };
}
