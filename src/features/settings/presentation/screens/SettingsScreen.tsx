import {useNavigation} from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Repeat from 'lucide-react-native/icons/repeat';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import Target from 'lucide-react-native/icons/target';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Card, Screen, ScreenHeader, SectionHeader, Text} from '@/components/ui';
import {BackupSettingRows} from '@/features/backup/presentation/components/BackupSettingRows';
import {DeleteAllRow} from '@/features/backup/presentation/components/DeleteAllRow';
import {ReminderSettingRows} from '@/features/fridge/presentation/components/ReminderSettingRows';
import {LockSettingRow} from '@/features/lock/presentation/components/LockSettingRow';

import {DisplaySettings} from '../components/DisplaySettings';
import {LinkRow} from '../components/LinkRow';
import {MonthStartDayRow} from '../components/MonthStartDayRow';

export function SettingsScreen(): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();

  return (
    <Screen header={<ScreenHeader variant="tab" title={t('tabs.Settings')} />}>
      <SectionHeader title={t('settings.displaySection')} />
      <DisplaySettings />

      <SectionHeader title={t('settings.ledgerSection')} />
      <Card>
        <MonthStartDayRow />
        <LinkRow
          icon={Tag}
          title={t('settings.categories')}
          onPress={() => navigate('Categories')}
        />
        <LinkRow
          icon={CreditCard}
          title={t('settings.paymentMethods')}
          onPress={() => navigate('PaymentMethods')}
        />
        <LinkRow
          icon={Wallet}
          title={t('settings.accounts')}
          onPress={() => navigate('Accounts')}
        />
        <LinkRow
          icon={Target}
          title={t('settings.budgets')}
          onPress={() => navigate('Budgets')}
        />
        <LinkRow
          icon={Repeat}
          title={t('settings.fixedCosts')}
          onPress={() => navigate('FixedCosts')}
        />
        <LinkRow
          icon={Bookmark}
          title={t('settings.presets')}
          onPress={() => navigate('Presets')}
        />
      </Card>

      <SectionHeader title={t('settings.kitchenSection')} />
      <Card>
        <ReminderSettingRows />
        <LinkRow
          icon={Star}
          title={t('settings.staples')}
          onPress={() => navigate('Staples')}
        />
        <LinkRow
          icon={Hourglass}
          title={t('settings.shelfLife')}
          onPress={() => navigate('ShelfLife')}
        />
      </Card>

      <SectionHeader title={t('settings.dataSection')} />
      <Card>
        <LockSettingRow />
        <BackupSettingRows />
        <LinkRow
          icon={FileSpreadsheet}
          title={t('settings.csvExport')}
          onPress={() => navigate('CsvExport')}
        />
        <LinkRow
          icon={FileDown}
          title={t('settings.csvImport')}
          subtitle={t('settings.csvImportSources')}
          onPress={() => navigate('CsvImport')}
        />
      </Card>
      <Text variant="caption" color="muted" className="px-1 pb-4 pt-2">
        {t('settings.cloudBackupOff')}
      </Text>

      <Card>
        <LinkRow
          icon={Info}
          title={t('about.title')}
          onPress={() => navigate('About')}
        />
        <DeleteAllRow />
      </Card>
    </Screen>
  );
}
