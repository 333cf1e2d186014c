import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Card, LabeledValue, type TextColor} from '@/components/ui';

export interface Figure {
  label: string;
  value: string;
  color?: TextColor;
}

interface FigureTilesProps {
  figures: readonly Figure[];
}

/** Labelled figures side by side. They wrap when an amount is too wide. */
export function FigureTiles({figures}: FigureTilesProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {figures.map(figure => (
        <Card key={figure.label} className="min-w-[45%] grow px-3.5 py-2.5">
          <LabeledValue variant="heading" {...figure} />
        </Card>
      ))}
    </View>
  );
}
