import {FlashList} from '@shopify/flash-list';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  CardSegment,
  ListRow,
  Screen,
  SCREEN_SCROLL_PROPS,
  ScreenHeader,
  Sheet,
  Text,
} from '@/components/ui';

// `npm ci` generates this file.
import notices from '../../data/licenses.json';

type LicenseNotice = (typeof notices)[number];

export function LicensesScreen(): ReactNode {
  const {t} = useTranslation();
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('about.licenses')} />}>
      <FlashList
        data={notices}
        ListHeaderComponent={
          <Text variant="label" color="muted" className="px-1 pb-3">
            {t('about.credits')}
          </Text>
        }
        renderItem={({item, index}) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === notices.length - 1}>
            <ListRow
              title={item.packageNames}
              subtitle={item.license}
              hasChevron
              onPress={() => setOpenNotice(item)}
            />
          </CardSegment>
        )}
        {...SCREEN_SCROLL_PROPS}
      />
      {openNotice && (
        <Sheet title={openNotice.license} onClose={() => setOpenNotice(null)}>
          <Text variant="label">{openNotice.text}</Text>
          <Text variant="caption" color="muted">
            {openNotice.packageNames}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
