import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Emoji, Icon, SummaryCard, Text, type TextColor} from '@/components/ui';

interface BackupSummaryCardProps {
  label: string;
  value: string;
  detail: {icon: LucideIcon; color: TextColor; text: string};
}

export function BackupSummaryCard({
  label,
  value,
  detail,
}: BackupSummaryCardProps): ReactNode {
  return (
    <SummaryCard className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="label" color="on-inverse-muted">
            {label}
          </Text>
          <Text variant="title" color="on-inverse">
            {value}
          </Text>
        </View>
        <Emoji name="package" size={48} />
      </View>
      <View className="flex-row items-center gap-2 rounded-control bg-on-inverse/10 px-3 py-2.5">
        <Icon icon={detail.icon} color={detail.color} size={18} />
        <Text
          variant="label"
          color="on-inverse"
          numberOfLines={3}
          className="flex-1">
          {detail.text}
        </Text>
      </View>
    </SummaryCard>
  );
}
