import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactNode} from 'react';

import {Icon, Text} from '@/components/ui';

interface FieldValueProps {
  text: string | undefined;
  placeholder: string;
  icon?: LucideIcon;
  /** Smaller text and no chevron, for several fields in one row. */
  isCompact?: boolean;
}

/** The content of a field that opens a picker. */
export function FieldValue({
  text,
  placeholder,
  icon,
  isCompact = false,
}: FieldValueProps): ReactNode {
  return (
    <>
      {icon && <Icon icon={icon} color="muted" size={16} />}
      <Text
        variant={isCompact ? 'label' : 'body'}
        color={text === undefined ? 'muted' : 'text'}
        numberOfLines={1}
        className="shrink grow">
        {text ?? placeholder}
      </Text>
      {!isCompact && <Icon icon={ChevronDown} color="muted" size={18} />}
    </>
  );
}
