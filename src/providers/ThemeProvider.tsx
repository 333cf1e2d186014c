import {vars} from 'nativewind';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {StatusBar, useColorScheme, View} from 'react-native';

import {THEME_COLORS, type ColorScheme, type ThemeColors} from '@/theme/tokens';

import {useServices} from './ServicesContext';
import {useSetting} from './SettingsProvider';

const ColorSchemeContext = createContext<ColorScheme>('light');

/** `#0F766E` becomes `15 118 110`, to which Tailwind can append an opacity. */
function toRgbChannels(hexColor: string): string {
  return [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16))
    .join(' ');
}

function createColorVariables(colors: ThemeColors): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([token, color]) => [
        `--color-${token}`,
        toRgbChannels(color),
      ]),
    ),
  );
}

export function ThemeProvider({children}: PropsWithChildren): ReactNode {
  const {device} = useServices();
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const colorVariables = useMemo(
    () => createColorVariables(THEME_COLORS[colorScheme]),
    [colorScheme],
  );

  useLayoutEffect(() => {
    device.setColorScheme(appearance);
  }, [device, appearance]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View
        className="flex-1 overflow-hidden bg-background"
        style={colorVariables}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

/** For props that take a color value. Prefer a class name such as `bg-surface`. */
export function useTheme(): {colorScheme: ColorScheme; colors: ThemeColors} {
  const colorScheme = useContext(ColorSchemeContext);
  return {colorScheme, colors: THEME_COLORS[colorScheme]};
}
