import {Image} from 'expo-image';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';

import {getEmojiAssetId, type EmojiName} from '@/theme/emoji';
import {PALETTE, type PaletteColor} from '@/theme/tokens';

/** 15% opacity as a hexadecimal alpha suffix. */
const CIRCLE_ALPHA = '26';
const EMOJI_TO_CIRCLE_RATIO = 0.62;

interface EmojiProps {
  name: EmojiName;
  size?: number;
}

export const Emoji = memo(function Emoji({
  name,
  size = 24,
}: EmojiProps): ReactNode {
  return (
    <View aria-hidden>
      <Image
        source={getEmojiAssetId(name)}
        recyclingKey={name}
        cachePolicy="memory"
        style={{width: size, height: size}}
      />
    </View>
  );
});

interface EmojiCircleProps extends EmojiProps {
  color?: PaletteColor;
}

export function EmojiCircle({
  name,
  color = 'slate',
  size = 42,
}: EmojiCircleProps): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: PALETTE[color] + CIRCLE_ALPHA,
      }}>
      <Emoji name={name} size={Math.round(size * EMOJI_TO_CIRCLE_RATIO)} />
    </View>
  );
}
