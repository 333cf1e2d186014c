import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from './IconButton';
import {Text} from './Text';

const LEADING_ICONS = {back: ArrowLeft, close: X};

interface ScreenHeaderProps {
  /** A string is shown as the heading. */
  title: ReactNode;
  /** A `tab` header has a larger title and no leading button. */
  variant?: 'back' | 'close' | 'tab';
  /** The trailing icon buttons. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  variant = 'back',
  children,
}: ScreenHeaderProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="min-h-16 flex-row items-center gap-2 px-5 py-2">
      {variant !== 'tab' && (
        <IconButton
          icon={LEADING_ICONS[variant]}
          label={t(`common.${variant}`)}
          onPress={navigation.goBack}
        />
      )}
      <View className="flex-1">
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant={variant === 'tab' ? 'title' : 'heading'}
            numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}
