import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {Entrance, Text} from '@/components/ui';
import {getCategoryName} from '@/i18n/recordNames';
import {useTheme} from '@/providers/ThemeProvider';
import {PALETTE} from '@/theme/tokens';
import {sumBy} from '@/utils/collections';
import {formatYen} from '@/utils/money';

import {
  buildDonutSlices,
  type CategoryTotal,
} from '../../../domain/categoryBreakdown';
import {formatShare} from '../../../domain/formatShare';
import {DonutChart} from '../charts/DonutChart';
import {LegendDot} from '../charts/LegendDot';

/** From either limit, the legend needs the card's full width. */
const LARGE_FONT_SCALE = 1.2;
const LARGE_AMOUNT = 10_000_000;

/** `¥999,999` is the longest total that fits inside the ring at the body size. */
const MAX_BODY_TOTAL_LENGTH = 8;

interface LegendRowProps {
  color: string;
  name: string;
  spending: number;
}

function LegendRow({color, name, spending}: LegendRowProps): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-1.5">
      <LegendDot color={color} />
      <Text variant="caption" numberOfLines={1} className="flex-1">
        {name}
      </Text>
      <Text variant="labelStrong">{formatYen(spending)}</Text>
    </View>
  );
}

interface CategoryDonutProps {
  totals: readonly CategoryTotal[];
}

/** The legend adds up to the total in the center, so it lists negative categories as refunds. */
export function CategoryDonut({totals}: CategoryDonutProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const slices = buildDonutSlices(totals).map(
    ({category, combinedCount, spending, share}) => ({
      name: category
        ? getCategoryName(category, t)
        : t('summary.others', {count: combinedCount}),
      color: category ? PALETTE[category.color] : colors.outline,
      spending,
      share,
    }),
  );
  const positiveSpending = sumBy(slices, slice => slice.spending);
  const negativeSpending = sumBy(totals, total => Math.min(total.spending, 0));
  const totalText = formatYen(positiveSpending + negativeSpending);
  const isLargeAmount =
    Math.max(positiveSpending, -negativeSpending) >= LARGE_AMOUNT;
  const isStacked = isLargeAmount || fontScale >= LARGE_FONT_SCALE;
  const longTotalVariant = isLargeAmount ? 'micro' : 'labelStrong';
  const label = [
    `${t('summary.spent')} ${totalText}`,
    ...slices.map(({name, share}) => `${name} ${formatShare(share)}`),
  ].join(', ');

  return (
    <View
      className={`items-center gap-3 p-3.5 ${isStacked ? 'flex-col' : 'flex-row'}`}>
      <Entrance key={label}>
        <DonutChart label={label} arcs={slices}>
          <Text variant="caption" color="muted" allowFontScaling={false}>
            {t('summary.spent')}
          </Text>
          <Text
            variant={
              totalText.length > MAX_BODY_TOTAL_LENGTH
                ? longTotalVariant
                : 'bodyStrong'
            }
            numberOfLines={1}
            adjustsFontSizeToFit>
            {totalText}
          </Text>
        </DonutChart>
      </Entrance>
      <View className={`gap-1.5 ${isStacked ? 'self-stretch' : 'flex-1'}`}>
        {slices.map(({color, name, spending}, index) => (
          <LegendRow
            key={index}
            color={color}
            name={name}
            spending={spending}
          />
        ))}
        {negativeSpending < 0 && (
          <LegendRow
            color={colors.border}
            name={t('summary.refunds')}
            spending={negativeSpending}
          />
        )}
      </View>
    </View>
  );
}
