import { isAxiosError } from 'axios';
import { problemSchema } from './protocol';

const UNREACHABLE = 'The server can’t be reached. Check your connection and try again.';

/** A failed request. `code` is null unless the reply came from our own server. */
export class ApiProblem extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string | null = null,
    message: string = UNREACHABLE,
  ) {
    super(message);
    this.name = 'ApiProblem';
  }

  get needsSignIn(): boolean {
    return this.status === 401 && this.code !== null;
  }
}

export function toApiProblem(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const body = problemSchema.safeParse(error.response?.data);
  return new ApiProblem(error.response?.status ?? null, body.data?.code, body.data?.message);
}
