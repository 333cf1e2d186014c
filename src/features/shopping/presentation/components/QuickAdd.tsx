import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {TextField} from '@/components/form';
import {ChipRow, Icon, Touchable} from '@/components/ui';

import {useQuickAdd, type QuickAddOptions} from '../hooks/useQuickAdd';
import {FoodChip} from './FoodChip';
import {StapleChips} from './StapleChips';

/** The text field, above the staples or the names that complete its text. */
export function QuickAdd(props: QuickAddOptions): ReactNode {
  const {t} = useTranslation();
  const {inputRef, inputKey, text, error, suggestions, changeText, submitText} =
    useQuickAdd(props);

  return (
    <View className="gap-2.5 px-5 pb-1">
      <TextField
        key={inputKey}
        ref={inputRef}
        defaultValue={text}
        label={t('shopping.addItem')}
        isLabelHidden
        placeholder={t('shopping.addItem')}
        error={error}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={() => submitText()}
        trailing={
          <Touchable
            aria-label={t('common.add')}
            className="-mr-[9px] my-[3px] h-11 w-11 items-center justify-center rounded-[9px] bg-primary"
            onPress={() => submitText()}>
            <Icon icon={Plus} color="on-primary" />
          </Touchable>
        }
      />
      {suggestions.length > 0 ? (
        <ChipRow>
          {suggestions.map(name => (
            <FoodChip key={name} name={name} onPress={() => submitText(name)} />
          ))}
        </ChipRow>
      ) : (
        <StapleChips overview={props.overview} onAdd={props.onAdd} />
      )}
    </View>
  );
}
