import Delete from 'lucide-react-native/icons/delete';
import Divide from 'lucide-react-native/icons/divide';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, Text, Touchable} from '@/components/ui';

import {isOperator, type CalculatorKey} from '../../domain/calculator';

const KEY_ROWS: CalculatorKey[][] = [
  ['7', '8', '9', '÷'],
  ['4', '5', '6', '×'],
  ['1', '2', '3', '−'],
  ['00', '0', 'backspace', '+'],
];

const OPERATOR_ICONS = {'÷': Divide, '×': X, '−': Minus, '+': Plus};

const KEY_CLASSES = 'flex-1 items-center justify-center rounded-control';

interface KeyButtonProps {
  calculatorKey: CalculatorKey;
  onPressKey(key: CalculatorKey): void;
}

function KeyButton({calculatorKey, onPressKey}: KeyButtonProps): ReactNode {
  const {t} = useTranslation();
  const pressKey = (): void => onPressKey(calculatorKey);

  if (isOperator(calculatorKey)) {
    return (
      <Touchable
        aria-label={t(`entryForm.keys.${calculatorKey}`)}
        className={`${KEY_CLASSES} bg-primary-container`}
        onPress={pressKey}>
        <Icon icon={OPERATOR_ICONS[calculatorKey]} color="primary" />
      </Touchable>
    );
  }
  if (calculatorKey === 'backspace') {
    return (
      <Touchable
        aria-label={t('entryForm.keys.backspace')}
        className={`${KEY_CLASSES} bg-neutral-fill`}
        onPress={pressKey}
        onLongPress={() => onPressKey('clear')}>
        <Icon icon={Delete} size={22} />
      </Touchable>
    );
  }
  return (
    <Touchable className={`${KEY_CLASSES} bg-neutral-fill`} onPress={pressKey}>
      <Text variant="heading">{calculatorKey}</Text>
    </Touchable>
  );
}

export interface KeypadProps {
  /** Lower keys, in a row with the Save button. */
  isCompact: boolean;
  onPressKey(key: CalculatorKey): void;
}

export const Keypad = memo(function Keypad({
  isCompact,
  onPressKey,
}: KeypadProps): ReactNode {
  return (
    <View className={isCompact ? 'flex-1 gap-1' : 'gap-1.5'}>
      {KEY_ROWS.map((keys, rowIndex) => (
        <View
          key={rowIndex}
          className={`flex-row ${isCompact ? 'h-11 gap-1' : 'h-12 gap-1.5'}`}>
          {keys.map(key => (
            <KeyButton key={key} calculatorKey={key} onPressKey={onPressKey} />
          ))}
        </View>
      ))}
    </View>
  );
});
