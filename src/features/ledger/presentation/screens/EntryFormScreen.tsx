import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {QueryScreen} from '@/components/ui';

import {EntryForm} from '../components/EntryForm';
import {
  useEntryFormData,
  type EntryFormParams,
} from '../hooks/useEntryFormData';

/** A second tap during the transition replaces `route.params`, so the form is keyed by its entry. */
export function EntryFormScreen({
  route,
}: StaticScreenProps<EntryFormParams | undefined>): ReactNode {
  const {t} = useTranslation();
  const params = route.params ?? {};
  const query = useEntryFormData(params);

  return (
    <QueryScreen
      query={query}
      title={t(params.entryId ? 'common.edit' : 'ledger.add')}>
      {data => <EntryForm key={data.entryId} {...data} />}
    </QueryScreen>
  );
}
