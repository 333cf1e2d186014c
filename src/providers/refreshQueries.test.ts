import {QueryClient, QueryObserver} from '@tanstack/react-query';

import {refreshQueries} from './refreshQueries';

/** Returns a client whose only query is in its first fetch. */
function startQuery(options) {
  const client = new QueryClient();
  const observer = new QueryObserver(client, {
    queryKey: ['total'],
    gcTime: Infinity,
    ...options,
  });
  observer.subscribe(() => {});
  return client;
}

it('restarts a first fetch that began before the write', async () => {
  let total = 0;
  const client = startQuery({queryFn: async () => total});
  total = 8_000;

  await refreshQueries(client);

  expect(client.getQueryData(['total'])).toBe(8_000);
});

it('does not restart a static query', async () => {
  const queryFn = jest.fn(async () => null);
  const client = startQuery({queryFn, staleTime: 'static'});

  await refreshQueries(client);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
