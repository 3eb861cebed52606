import type { ApiClient } from './apiClient';
import {
  pullPageSchema,
  pushReplySchema,
  type PullPage,
  type PullRequest,
  type PushReply,
  type PushRequest,
} from './protocol';

/** Long enough for a full batch or page on one bar of signal. */
const TIMEOUT_MS = 90_000;

export interface Transport {
  push(request: PushRequest): Promise<PushReply>;
  pull(request: PullRequest): Promise<PullPage>;
}

export function httpTransport(api: ApiClient): Transport {
  return {
    push: (data) =>
      api.request(pushReplySchema, { method: 'POST', url: '/ops', data, timeout: TIMEOUT_MS }),
    pull: (params) => api.request(pullPageSchema, { url: '/sync', params, timeout: TIMEOUT_MS }),
  };
}
