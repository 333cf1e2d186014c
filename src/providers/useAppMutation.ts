import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {isDiskFullError} from '@/database/sqliteErrors';
import type {TranslationKey} from '@/i18n/createI18n';

import {useShowToast} from './OverlayProvider';
import {refreshQueries} from './refreshQueries';

export type MutationResult<Value> =
  {isSuccess: true; value: Value} | {isSuccess: false};

/** Never rejects: a failure shows the error toast and resolves with `isSuccess: false`. */
export type Mutation<Args extends unknown[], Value> = (
  ...args: Args
) => Promise<MutationResult<Value>>;

/** Runs `write`, then refreshes every query. The returned function is stable. */
export function useAppMutation<Args extends unknown[], Value>(
  write: (...args: Args) => Promise<Value>,
  errorKey: TranslationKey = 'errors.saveFailed',
): Mutation<Args, Value> {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const queryClient = useQueryClient();

  const {mutateAsync} = useMutation({
    mutationFn: (args: Args) => write(...args),
    onError: error =>
      showToast({
        message: t(isDiskFullError(error) ? 'errors.storageFull' : errorKey),
        isError: true,
      }),
    onSettled: () => {
      // Not awaited, so that a form closes without waiting for the screens behind it.
      refreshQueries(queryClient);
    },
  });

  return useCallback(
    (...args) =>
      mutateAsync(args).then(
        value => ({isSuccess: true, value}),
        () => ({isSuccess: false}),
      ),
    [mutateAsync],
  );
}
