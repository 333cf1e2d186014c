import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';

import {IconTile, ListRow} from '@/components/ui';

interface LinkRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  onPress(): void;
}

export function LinkRow({icon, ...props}: LinkRowProps): ReactNode {
  return <ListRow leading={<IconTile icon={icon} />} hasChevron {...props} />;
}
