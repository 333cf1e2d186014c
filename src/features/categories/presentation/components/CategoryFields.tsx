import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  ColorField,
  ControlledTextField,
  IconField,
  SwitchRow,
} from '@/components/form';
import {Card, EmojiCircle} from '@/components/ui';
import type {CategoryKind} from '@/database/enums';

import type {CategoryInput} from '../../domain/category';
import {CATEGORY_ICONS, type CategoryDraft} from '../../domain/categoryDraft';

interface CategoryFieldsProps {
  control: Control<CategoryDraft, unknown, CategoryInput>;
  kind: CategoryKind;
}

export function CategoryFields({
  control,
  kind,
}: CategoryFieldsProps): ReactNode {
  const {t} = useTranslation();
  const {field: icon} = useController({control, name: 'icon'});
  const {field: color} = useController({control, name: 'color'});
  const {field: isFood} = useController({control, name: 'isFood'});

  return (
    <>
      <View className="flex-row gap-3">
        <EmojiCircle name={icon.value} color={color.value} size={72} />
        <ControlledTextField
          control={control}
          name="name"
          label={t('common.name')}
          className="flex-1"
        />
      </View>
      {kind === 'expense' && (
        <Card>
          <SwitchRow
            label={t('categories.isFood')}
            description={t('categories.isFoodHint')}
            value={isFood.value}
            onChange={isFood.onChange}
          />
        </Card>
      )}
      <ColorField value={color.value} onChange={color.onChange} />
      <IconField
        options={CATEGORY_ICONS.map(value => ({
          value,
          label: t(`icons.${value}`),
        }))}
        value={icon.value}
        onChange={icon.onChange}
      />
    </>
  );
}
