import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  AppLogo,
  Card,
  IconTile,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '@/components/ui';

import {version} from '../../../../../package.json';
import {LinkRow} from '../components/LinkRow';

const PRIVACY_TOPICS = [
  {key: 'storage', icon: Smartphone},
  {key: 'tracking', icon: EyeOff},
  {key: 'receipts', icon: Camera},
  {key: 'backup', icon: CloudOff},
] as const;

export function AboutScreen(): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();

  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <View className="items-center py-4">
        <AppLogo size={80} />
        <Text variant="title" className="mt-3">
          {t('common.appName')}
        </Text>
        <Text variant="label" color="muted">
          {t('about.version', {version})}
        </Text>
        <Text color="muted" className="mt-3 px-4 text-center">
          {t('about.nameOrigin')}
        </Text>
      </View>

      <SectionHeader title={t('about.privacy')} />
      <Card className="py-1">
        {PRIVACY_TOPICS.map(({key, icon}) => (
          <ListRow
            key={key}
            title={t(`about.${key}.title`)}
            subtitle={t(`about.${key}.description`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </Card>
      <Card className="mt-4">
        <LinkRow
          icon={ScrollText}
          title={t('about.licenses')}
          onPress={() => navigate('Licenses')}
        />
      </Card>
    </Screen>
  );
}
