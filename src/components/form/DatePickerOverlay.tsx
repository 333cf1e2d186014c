import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Sheet} from '@/components/ui';
import {useIsContentCovered} from '@/providers/ContentCoveredContext';
import {useServices} from '@/providers/ServicesContext';
import {useTheme} from '@/providers/ThemeProvider';
import type {IsoDate} from '@/utils/dates';
import {EARLIEST_DATE} from '@/utils/validation';

interface DatePickerOverlayProps {
  label: string;
  value: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  onChange(date: IsoDate): void;
  onClose(): void;
}

/** The platform's date picker, open while mounted. */
export function DatePickerOverlay({
  label,
  value,
  minimumDate = EARLIEST_DATE,
  maximumDate,
  onChange,
  onClose,
}: DatePickerOverlayProps): ReactNode {
  const {t, i18n} = useTranslation();
  const {datePicker} = useServices();
  const {colors, colorScheme} = useTheme();
  const isCovered = useIsContentCovered();
  const [draftDate, setDraftDate] = useState(value);

  function confirmDate(date: IsoDate): void {
    onClose();
    onChange(date);
  }

  const viewProps = {
    label,
    value: draftDate,
    minimumDate,
    maximumDate,
    language: i18n.language,
    colorScheme,
    accentColor: colors.primary,
    onCancel: onClose,
  };

  if (datePicker.presentation === 'dialog') {
    return isCovered ? null : (
      <datePicker.View {...viewProps} onChange={confirmDate} />
    );
  }
  return (
    <Sheet title={label} onClose={onClose}>
      <datePicker.View {...viewProps} onChange={setDraftDate} />
      <Button label={t('common.done')} onPress={() => confirmDate(draftDate)} />
    </Sheet>
  );
}
