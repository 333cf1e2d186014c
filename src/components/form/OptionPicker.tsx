import {Picker} from '@react-native-picker/picker';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';

import {Button, Sheet, Touchable, type Option} from '@/components/ui';
import {useIsContentCovered} from '@/providers/ContentCoveredContext';
import {useTheme} from '@/providers/ThemeProvider';
import {FONT_FAMILIES} from '@/theme/tokens';

const NO_SELECTION = -1;

interface IndexPickerProps extends PropsWithChildren {
  label: string;
  optionLabels: string[];
  selectedIndex: number;
  className?: string;
  onSelect(index: number): void;
}

function renderItems(optionLabels: string[]): ReactNode {
  return optionLabels.map((label, index) => (
    <Picker.Item key={index} label={label} value={index} />
  ));
}

/** On iOS the picker is an inline wheel, so it opens in a sheet. */
function WheelPicker({
  label,
  optionLabels,
  selectedIndex,
  className,
  onSelect,
  children,
}: IndexPickerProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [draftIndex, setDraftIndex] = useState<number | null>(null);
  const value = optionLabels[selectedIndex] ?? t('common.choose');

  function confirmIndex(index: number): void {
    setDraftIndex(null);
    onSelect(index);
  }

  return (
    <>
      <Touchable
        aria-label={t('common.labelWithValue', {label, value})}
        className={className}
        onPress={() => setDraftIndex(Math.max(selectedIndex, 0))}>
        {children}
      </Touchable>
      {draftIndex !== null && (
        <Sheet
          title={label}
          isContentDraggable={false}
          onClose={() => setDraftIndex(null)}>
          <Picker
            accessibilityLabel={label}
            selectedValue={draftIndex}
            itemStyle={{color: colors.text, fontFamily: FONT_FAMILIES.regular}}
            onValueChange={index => setDraftIndex(Number(index))}>
            {renderItems(optionLabels)}
          </Picker>
          <Button
            label={t('common.done')}
            onPress={() => confirmIndex(draftIndex)}
          />
        </Sheet>
      )}
    </>
  );
}

/** On Android the picker opens its own dialog, so a transparent one lies over the content. */
function DialogPicker({
  label,
  optionLabels,
  selectedIndex,
  className,
  onSelect,
  children,
}: IndexPickerProps): ReactNode {
  const {t} = useTranslation();
  const isCovered = useIsContentCovered();
  const [isPressed, setIsPressed] = useState(false);

  return (
    <View collapsable={false} className={isPressed ? 'opacity-60' : ''}>
      <View aria-hidden className={className}>
        {children}
      </View>
      {!isCovered && (
        <View
          // TalkBack skips a view whose opacity is 0.
          className="absolute inset-0 overflow-hidden opacity-[0.002]"
          // A Pressable would take the touch from the native picker.
          onTouchStart={() => setIsPressed(true)}
          onTouchEnd={() => setIsPressed(false)}
          onTouchCancel={() => setIsPressed(false)}>
          <Picker
            aria-label={label}
            accessibilityLabel={label}
            prompt={label}
            selectedValue={selectedIndex}
            style={{width: '100%', height: '100%'}}
            onValueChange={index => onSelect(Number(index))}>
            {selectedIndex === NO_SELECTION && (
              <Picker.Item
                label={t('common.choose')}
                value={NO_SELECTION}
                enabled={false}
              />
            )}
            {renderItems(optionLabels)}
          </Picker>
        </View>
      )}
    </View>
  );
}

export interface OptionPickerProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  className?: string;
}

/** Makes `children` a control that opens the platform's picker. */
export function OptionPicker<Value>({
  options,
  value,
  onChange,
  ...props
}: PropsWithChildren<OptionPickerProps<Value>>): ReactNode {
  const IndexPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;

  function selectIndex(index: number): void {
    const option = options[index];
    if (option && option.value !== value) onChange(option.value);
  }

  return (
    <IndexPicker
      optionLabels={options.map(option => option.label)}
      selectedIndex={options.findIndex(option => option.value === value)}
      onSelect={selectIndex}
      {...props}
    />
  );
}
