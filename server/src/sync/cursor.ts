import { PROBLEM_CODES } from '@cemetery/core/sync/protocol';
import { Problem } from '../http/problem';

export function epochChanged(): Problem {
  return new Problem(
    409,
    PROBLEM_CODES.epochChanged,
    'The server was restored from a backup, so this device has to send its changes again.',
  );
}

export function requireEpoch(known: string | undefined, current: string): void {
  if (known !== undefined && known !== current) throw epochChanged();
}

export function writeCursor(epoch: string, revision: number): string {
  return `${epoch}.${revision}`;
}

/** The revision that a phone has pulled up to. */
export function readCursor(cursor: string | undefined, epoch: string): number {
  if (!cursor) return 0;
  const [, known, revision] = /^([0-9a-f-]{36})\.(\d{1,9})$/.exec(cursor) ?? [];
  if (!known) throw new Problem(400, 'invalid', 'since: Expected the cursor of an earlier pull.');
  requireEpoch(known, epoch);
  return Number(revision);
}
