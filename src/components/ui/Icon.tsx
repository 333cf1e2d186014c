import type {LucideIcon} from 'lucide-react-native';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';

import {useTheme} from '@/providers/ThemeProvider';
import type {ColorToken} from '@/theme/tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** A decorative line icon. The control around it carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
}: IconProps): ReactNode {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});
