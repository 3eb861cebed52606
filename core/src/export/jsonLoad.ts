import type { z } from 'zod';
import { sectionIdOf } from '../ids';
import { LIMITS } from '../limits';
import { editsOf, type Draft, type Edit } from '../ops/draft';
import { BLANK } from '../records/blank';
import type { Ledger } from '../records/ledger';
import { refuse, RefusalError, type Refusal } from '../rules/refusal';
import { formatCount, megabytes } from '../text/phrases';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  LIST_NAMES,
  LISTS,
  recordsFileSchema,
  type ListName,
  type RecordsFile,
} from './jsonFormat';

const NOT_OURS =
  'This is not a JSON export from Cemetery Plot Records. Choose the file whose name ends in .json.';

function unreadable(message: string): RefusalError {
  return new RefusalError(refuse(message, 'invalid'));
}

function damaged(cause: string): RefusalError {
  return unreadable(`This file is damaged: ${cause}. Nothing was loaded. Try another copy of it.`);
}

/** Ask before reading the file into memory. */
export function checkFileSize(bytes: number): void {
  if (bytes <= LIMITS.loadBytes) return;
  throw unreadable(
    `This file is larger than the ${megabytes(LIMITS.loadBytes)} that can be loaded.`,
  );
}

/** "burial 12". */
function nth(list: ListName, index: number): string {
  return `${list.slice(0, -1)} ${formatCount(index + 1)}`;
}

function describeDamage({ path, message }: z.core.$ZodIssue): string {
  const [list, index, ...field] = path;
  const where =
    typeof index === 'number'
      ? [nth(list as ListName, index), ...field.map(String)].join(', ')
      : path.join(', ');
  return `${where || 'its outline'} can’t be read (${message.replace(/\.$/, '')})`;
}

function parse(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    const opening = new TextDecoder().decode(bytes.subarray(0, 200)).replaceAll('\0', '');
    if (!opening.includes(FORMAT_NAME)) throw unreadable(NOT_OURS);
    throw damaged('it was cut short, or changed by another program');
  }
}

/** Finds the first record that is there twice, or that names one which isn't there. */
function checkLinks(file: RecordsFile): void {
  const ids = {} as Record<ListName, Set<string>>;
  for (const list of LIST_NAMES) {
    const seen = (ids[list] = new Set());
    file[list].forEach(({ id }, index) => {
      if (seen.has(id)) throw damaged(`${nth(list, index)} is there twice`);
      seen.add(id);
    });
  }
  const need = (list: ListName, index: number, target: ListName, id: string | null): void => {
    if (!id || ids[target].has(id)) return;
    throw damaged(`${nth(list, index)} names a ${target.slice(0, -1)} that is not in the file`);
  };
  const joinSizes = new Map<string, number>();
  file.cells.forEach(({ id, ownerId, groupId }, index) => {
    need('cells', index, 'sections', sectionIdOf(id));
    need('cells', index, 'deeds', ownerId);
    if (!groupId) return;
    const size = (joinSizes.get(groupId) ?? 0) + 1;
    if (size > LIMITS.joinedCells) {
      throw damaged(`a plot joins more than ${formatCount(LIMITS.joinedCells)} graves`);
    }
    joinSizes.set(groupId, size);
  });
  file.burials.forEach(({ cellId }, index) => {
    need('burials', index, 'sections', cellId && sectionIdOf(cellId));
  });
  file.transfers.forEach(({ fromOwnerId, toOwnerId }, index) => {
    need('transfers', index, 'deeds', fromOwnerId);
    need('transfers', index, 'deeds', toOwnerId);
  });
}

/** Reads a JSON export whole, or throws a `RefusalError` that names the cause. */
export function readRecordsFile(bytes: Uint8Array): RecordsFile {
  checkFileSize(bytes.length);
  const json = parse(bytes) as { format?: unknown; version?: unknown } | null;
  if (json?.format !== FORMAT_NAME) throw unreadable(NOT_OURS);
  if (typeof json.version === 'number' && json.version > FORMAT_VERSION) {
    throw unreadable(
      'This file was made by a newer version of the app. Update the app, then load it again.',
    );
  }
  const parsed = recordsFileSchema.safeParse(json);
  if (!parsed.success) throw damaged(parsed.error.issues.slice(0, 1).map(describeDamage).join());
  checkLinks(parsed.data);
  return parsed.data;
}

/** Why a file can't be loaded into this cemetery, or null. */
export function loadRefusal(ledger: Ledger): Refusal | null {
  const isEmpty = (['section', 'burial', 'owner'] as const).every(
    (entity) => ledger.allLive(entity).length === 0,
  );
  return isEmpty
    ? null
    : refuse(
        'An export can be loaded only into an empty cemetery, so that nothing is overwritten. Create a new cemetery and load it there.',
      );
}

export function loadDraft(ledger: Ledger, file: RecordsFile): Draft {
  const refusal = loadRefusal(ledger);
  if (refusal) throw new RefusalError(refusal);
  // A section that was once here and deleted comes back as the file has it, not as it was left.
  const cleared = file.sections
    .flatMap(({ id }) => ledger.cellsOfSection(id))
    .map(({ id }): Edit => ({ entity: 'cell', id, set: BLANK.cell }));
  const records = Object.fromEntries(LIST_NAMES.map((list) => [LISTS[list], file[list]]));
  return {
    title: `Load the records of ${file.cemetery.name}`,
    kind: 'load',
    edits: [
      { entity: 'cemetery', id: ledger.cemeteryId, set: file.cemetery },
      ...cleared,
      ...editsOf(records),
    ],
  };
}
