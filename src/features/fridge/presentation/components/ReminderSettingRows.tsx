import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SelectRow, SwitchRow} from '@/components/form';
import {IconTile, Notice} from '@/components/ui';
import {useServices} from '@/providers/ServicesContext';

import {useReminderSetting} from '../hooks/useReminderSetting';

const TIME_OPTIONS = Array.from({length: 24}, (_, hour) =>
  ['00', '30'].map(minute => ({
    value: `${String(hour).padStart(2, '0')}:${minute}`,
    label: `${hour}:${minute}`,
  })),
).flat();

export function ReminderSettingRows(): ReactNode {
  const {t} = useTranslation();
  const {device} = useServices();
  const {time, isPermissionDenied, setEnabled, setTime} = useReminderSetting();

  return (
    <>
      <SwitchRow
        label={t('fridgeReminder.setting')}
        description={t('fridgeReminder.description')}
        leading={<IconTile icon={Bell} />}
        value={time !== null}
        onChange={setEnabled}
      />
      {isPermissionDenied && (
        <Notice
          variant="warning"
          message={t('fridgeReminder.permissionDenied')}
          action={{
            label: t('fridgeReminder.openSettings'),
            onPress: () => device.openSettings(),
          }}
          className="mx-3.5 mb-2"
        />
      )}
      {time !== null && (
        <SelectRow
          label={t('fridgeReminder.time')}
          leading={<IconTile icon={Clock} />}
          options={TIME_OPTIONS}
          value={time}
          onChange={setTime}
        />
      )}
    </>
  );
}
