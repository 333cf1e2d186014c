import {useEffect, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';

import {Text} from '@/components/ui';
import type {TranslationKey} from '@/i18n/createI18n';

export interface FieldProps {
  label: string;
  /** The label is then announced by screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** A translation key, as the validation schemas produce. */
  error?: string;
  className?: string;
}

export function getControlClasses(
  error: string | undefined,
  isFocused = false,
): string {
  const idleBorderClass = isFocused ? 'border-primary' : 'border-border';
  return `min-h-[46px] flex-row items-center gap-1.5 rounded-control border bg-surface px-3 ${error ? 'border-red' : idleBorderClass}`;
}

export function FieldError({error}: Pick<FieldProps, 'error'>): ReactNode {
  const {t} = useTranslation();
  const message = error && t(error as TranslationKey);

  // iOS has no live regions.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="red" className="px-1">
      {message}
    </Text>
  );
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  className = '',
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <Text variant="labelStrong" color="muted" className="px-1">
          {label}
        </Text>
      )}
      {children}
      <FieldError error={error} />
      {hint !== undefined && !error && (
        <Text variant="caption" color="muted" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}
