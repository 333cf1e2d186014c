import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from './IconButton';
import {Text} from './Text';

interface StepperProps extends PropsWithChildren {
  previousLabel: string;
  nextLabel: string;
  onStep(step: -1 | 1): void;
  className?: string;
}

/** Previous and next buttons around a value. */
export function Stepper({
  previousLabel,
  nextLabel,
  onStep,
  className = '',
  children,
}: StepperProps): ReactNode {
  return (
    <View className={`flex-row items-center ${className}`}>
      <IconButton
        icon={ChevronLeft}
        label={previousLabel}
        variant="plain"
        className="z-10 -mx-2"
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon={ChevronRight}
        label={nextLabel}
        variant="plain"
        className="-mx-2"
        onPress={() => onStep(1)}
      />
    </View>
  );
}

interface YearSwitcherProps {
  year: number;
  onChange(year: number): void;
}

export function YearSwitcher({year, onChange}: YearSwitcherProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Stepper
      previousLabel={t('monthSwitcher.previousYear')}
      nextLabel={t('monthSwitcher.nextYear')}
      className="justify-center gap-2"
      onStep={step => onChange(year + step)}>
      <Text variant="heading">{t('common.year', {year})}</Text>
    </Stepper>
  );
}
