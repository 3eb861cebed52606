import { z } from 'zod';
import { idField } from '../records/fields';
import type { ApiClient } from '../sync/apiClient';

/** One route of the server. A GET takes its request as the query, and a POST as the JSON body. */
export interface Endpoint<Request extends z.ZodType = z.ZodType, Reply = unknown> {
  method: 'GET' | 'POST';
  path: string;
  summary: string;
  request: Request;
  reply: z.ZodType<Reply>;
}

export function endpoint<Request extends z.ZodType, Reply>(
  definition: Endpoint<Request, Reply>,
): Endpoint<Request, Reply> {
  return definition;
}

export const inCemetery = z.object({ cemeteryId: idField });
export const doneSchema = z.object({ done: z.literal(true) });
export const DONE = { done: true } as const;
/** The secret in a session or a link. */
export const tokenField = z.string().min(1).max(200);

/** `call(api, getTeam, { cemeteryId })`. Failures are `ApiProblem`s. */
export function call<Request extends z.ZodType, Reply>(
  api: ApiClient,
  { method, path, reply }: Endpoint<Request, Reply>,
  input: z.input<Request>,
): Promise<Reply> {
  return api.request(reply, { method, url: path, [method === 'GET' ? 'params' : 'data']: input });
}
