import { z } from 'zod';
import { endpoint } from './endpoint';

export const getAppSettings = endpoint({
  method: 'GET',
  path: '/app-settings',
  summary: 'What the server’s operator has set for the app.',
  request: z.object({}),
  reply: z.object({ sentryDsn: z.string().nullable() }),
});
