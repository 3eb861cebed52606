import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default, a timer, would paint one frame of the old records after each save.
notifyManager.setScheduler(queueMicrotask);

// Local reads and writes must not pause offline, and a request should fail at once with its reason.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});
