import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  type Theme,
} from '@react-navigation/native';
import {useMemo, useRef, type ReactNode} from 'react';

import {useOverlayState} from '@/providers/OverlayProvider';
import {useTheme} from '@/providers/ThemeProvider';
import {THEME_COLORS, type ColorScheme} from '@/theme/tokens';

import {RootStack} from './RootStack';

const Navigation = createStaticNavigation(RootStack);

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const {primary, background, surface, text, border, badge} =
    THEME_COLORS[colorScheme];
  return {
    ...(colorScheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary,
      background,
      card: surface,
      text,
      border,
      notification: badge,
    },
  };
}

export function AppNavigation(): ReactNode {
  const {colorScheme} = useTheme();
  const theme = useMemo(
    () => createNavigationTheme(colorScheme),
    [colorScheme],
  );
  const hideToast = useOverlayState(state => state.hideToast);
  const stackDepthRef = useRef(1);

  // The previous entry's toast would otherwise cover the keypad of the next one.
  function hideToastOnPush(stackDepth: number): void {
    if (stackDepth > stackDepthRef.current) hideToast();
    stackDepthRef.current = stackDepth;
  }

  return (
    <Navigation
      theme={theme}
      onStateChange={state => hideToastOnPush(state?.routes.length ?? 1)}
    />
  );
}
