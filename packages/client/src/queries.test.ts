import { QueryObserver } from '@tanstack/react-query';
import { expect, it, onTestFinished } from 'vitest';
import { queryClient, refresh } from './queries';

it('shows a change that was announced while a first read was on its way', async () => {
  onTestFinished(() => queryClient.clear());
  let balance = 100;
  const queryFn = () => Promise.resolve(balance);
  const wallet = new QueryObserver(queryClient, { queryKey: ['/wallet', {}], queryFn });
  const stop = wallet.subscribe(() => undefined);

  balance = 60;
  await refresh('/wallet');
  expect(wallet.getCurrentResult().data).toBe(60);
  stop();
});
