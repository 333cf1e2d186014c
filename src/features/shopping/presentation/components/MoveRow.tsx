import type {ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Checkbox,
  ControlledAmountField,
  ControlledDateField,
} from '@/components/form';
import {Card, ListRow} from '@/components/ui';
import {FoodIcon} from '@/features/shelf-life/presentation/components/FoodIcon';

import type {MoveFormControl} from '../hooks/useMoveForm';

interface MoveRowProps {
  control: MoveFormControl;
  index: number;
}

export function MoveRow({control, index}: MoveRowProps): ReactNode {
  const {t} = useTranslation();
  const {name, quantity, location} = useWatch({control, name: `rows.${index}`});
  const {
    field: {value: isStored, onChange: setIsStored},
  } = useController({control, name: `rows.${index}.isStored`});
  const destination = t(
    isStored ? `locations.${location}` : 'shopping.move.notStored',
  );

  return (
    <Card>
      <ListRow
        title={name}
        subtitle={[quantity, destination]
          .filter(Boolean)
          .join(t('common.separator'))}
        leading={<FoodIcon name={name} fallback="shoppingBags" />}
        trailing={
          <View className="-mr-2.5">
            <Checkbox
              label={t('shopping.move.toggle', {name})}
              value={isStored}
              onChange={setIsStored}
            />
          </View>
        }
      />
      {isStored && (
        <View className="flex-row gap-2 px-3.5 pb-3">
          <ControlledDateField
            control={control}
            name={`rows.${index}.bestBefore`}
            label={t('shopping.move.bestBefore', {name})}
            isLabelHidden
            className="flex-[5]"
          />
          <ControlledAmountField
            control={control}
            name={`rows.${index}.price`}
            label={t('shopping.move.price', {name})}
            isLabelHidden
            placeholder={t('shopping.move.pricePlaceholder')}
            className="flex-[4]"
          />
        </View>
      )}
    </Card>
  );
}
