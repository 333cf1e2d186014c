import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';
import {Skeleton} from './Skeleton';

interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch(): unknown;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** Applies to the skeleton and the error state. */
  className?: string;
  children(data: Data): ReactNode;
}

/** Shows a skeleton, an error with a retry button, or `children` with the query's data. */
export function QueryContent<Data>({
  query,
  className,
  children,
}: QueryContentProps<Data>): ReactNode {
  const {t} = useTranslation();
  if (query.data !== undefined && !query.isError) return children(query.data);

  return (
    <View className={className}>
      {query.isError ? (
        <EmptyState
          emoji="warning"
          title={t('errors.loadFailedTitle')}
          message={t('errors.loadFailedMessage')}>
          <Button label={t('common.retry')} onPress={() => query.refetch()} />
        </EmptyState>
      ) : (
        <Skeleton />
      )}
    </View>
  );
}

interface QueryScreenProps<Data> {
  query: QueryState<Data>;
  title: string;
  children(data: Data): ReactNode;
}

/** For a form that renders its own `Screen`. A failed refetch leaves the form mounted. */
export function QueryScreen<Data>({
  query,
  title,
  children,
}: QueryScreenProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryContent query={query}>{children}</QueryContent>
    </Screen>
  );
}
