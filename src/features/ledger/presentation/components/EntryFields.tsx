import {memo, useEffect, useRef, type ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {ScrollView} from 'react-native';

import {FieldError} from '@/components/form';

import {getCategoryKind} from '../../domain/entry';
import {CategorySelector} from './CategorySelector';
import {
  DateAndPaymentRow,
  NoteRow,
  type NoteRowProps,
  type PaymentRowProps,
} from './EntryFieldRows';

interface EntryFieldsProps extends PaymentRowProps, NoteRowProps {
  categoryRowCount: number;
}

/** The scrolling part of the entry form, between the amount and the keypad. */
export const EntryFields = memo(function EntryFields({
  control,
  entryOptions,
  categoryRowCount,
  ...noteProps
}: EntryFieldsProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const categoryKind = getCategoryKind(useWatch({control, name: 'kind'}));
  const {field, fieldState} = useController({control, name: 'categoryId'});
  const categoryError = fieldState.error?.message;

  useEffect(() => {
    if (categoryError) scrollRef.current?.scrollTo({y: 0, animated: false});
  }, [categoryError]);

  function revealFocusedNote(): void {
    if (noteProps.isNoteFocused)
      scrollRef.current?.scrollToEnd({animated: false});
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="gap-1.5 px-5 py-2"
      onLayout={revealFocusedNote}>
      <CategorySelector
        rowCount={categoryRowCount}
        categories={entryOptions.categories.filter(
          ({kind}) => kind === categoryKind,
        )}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError error={categoryError} />
      <DateAndPaymentRow control={control} entryOptions={entryOptions} />
      <NoteRow control={control} {...noteProps} />
    </ScrollView>
  );
});
