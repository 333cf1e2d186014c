import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '@/components/ui';

import {Keypad, type KeypadProps} from './Keypad';

interface KeypadPanelProps extends KeypadProps {
  isKeypadVisible: boolean;
  onSave(): unknown;
}

/**
 * The bottom of the entry form. Its color extends behind the home indicator, and Save keeps its
 * position when the keypad is hidden.
 */
export function KeypadPanel({
  isCompact,
  isKeypadVisible,
  onPressKey,
  onSave,
}: KeypadPanelProps): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View
      className="border-t border-border bg-surface"
      style={{marginBottom: -insets.bottom, paddingBottom: insets.bottom}}>
      <View
        className={`px-5 py-1.5 ${isCompact ? 'flex-row justify-end gap-1' : 'flex-col gap-1.5'}`}>
        {isKeypadVisible && (
          <Keypad isCompact={isCompact} onPressKey={onPressKey} />
        )}
        <Button
          label={t('common.save')}
          className="min-w-[72px]"
          onPress={onSave}
        />
      </View>
    </View>
  );
}
