import {
  doubtfulPlots,
  planImport,
  type ImportPlan,
  type PlannedRow,
} from '@cemetery/core/import/plan';
import { combine } from '@cemetery/core/import/combine';
import type { Draft } from '@cemetery/core/ops/draft';
import type { Proposal } from '@cemetery/core/ops/op';
import { undoOf } from '@cemetery/core/ops/undo';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { repaint } from '@/lib/repaint';
import { ImportRepository, type PickedSheet } from '@/repositories/importRepository';
import { useCemetery } from './useLedger';
import { useSave } from './useSave';

export function usePickSheet(): UseMutationResult<PickedSheet | null, Error, void> {
  return useMutation({ mutationFn: ImportRepository.pickSheet, gcTime: 0 });
}

export interface ImportRun {
  /** What became of each row; null until the import has been saved. */
  rows: PlannedRow[] | null;
  /** What is being saved, in words. */
  working: string | null;
  /** How much of it has been stored. */
  fraction: number;
  start(plan: ImportPlan, working: string): Promise<boolean>;
  addAnyway(row: PlannedRow): Promise<boolean>;
  reserveDoubtful(): Promise<boolean>;
  /** Takes back the import and whatever was added from its summary. */
  undo(): Promise<boolean>;
}

/** The saves of one import, one at a time, so that a double tap saves once. */
export function useImportRun(): ImportRun {
  const { replica } = useCemetery();
  const save = useSave();
  const saves = useRef<Proposal[]>([]);
  const busy = useRef(false);
  const [rows, setRows] = useState<PlannedRow[] | null>(null);
  const [working, setWorking] = useState<string | null>(null);
  const [fraction, setFraction] = useState(0);

  const run = async (words: string | null, work: () => Promise<boolean>): Promise<boolean> => {
    if (busy.current) return false;
    busy.current = true;
    setWorking(words);
    setFraction(0);
    try {
      await repaint();
      return await work();
    } finally {
      busy.current = false;
      setWorking(null);
    }
  };
  const keep = async (draft: Draft): Promise<boolean> => {
    const saved = await save(draft, { onProgress: setFraction });
    if (saved) saves.current.push(saved);
    return saved !== null;
  };

  return {
    rows,
    working,
    fraction,
    start: (plan, words) =>
      run(words, async () => {
        if (!(await keep(plan.draft))) return false;
        setRows(plan.rows);
        return true;
      }),
    addAnyway: (skipped) =>
      run(null, async () => {
        const plan = planImport(replica.ledger, [skipped.row], new Set([skipped.row.line]));
        if (!(await keep(plan.draft))) return false;
        setRows((all) => all && all.flatMap((row) => (row === skipped ? plan.rows : row)));
        return true;
      }),
    reserveDoubtful: () => run(null, () => keep(doubtfulPlots(replica.ledger, rows ?? []).draft)),
    undo: () =>
      run('Undoing the import…', async () => {
        if (!(await save(undoOf(combine(saves.current)), { onProgress: setFraction })))
          return false;
        saves.current = [];
        setRows(null);
        return true;
      }),
  };
}
