import { ApiProblem } from './apiProblem';

export const UPLOAD_TRIES = 5;

/** Refusals that sending the same picture again can't mend. */
const FINAL_STATUSES = [402, 403, 413, 415];

/** The tries used up after a failed upload; null if the failure was no fault of the photo's. */
export function triesAfter(error: unknown, triesBefore: number): number | null {
  if (!(error instanceof ApiProblem)) return triesBefore + 1;
  const { status, code } = error;
  if (status === null || status === 401 || status === 429) return null;
  return code && FINAL_STATUSES.includes(status) ? UPLOAD_TRIES : triesBefore + 1;
}
