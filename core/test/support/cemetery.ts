import { cellIdAt, newId, newSectionId } from '../../src/ids';
import { propose, type Draft, type Edit } from '../../src/ops/draft';
import { judge } from '../../src/ops/judge';
import { changeSchema, type Proposal } from '../../src/ops/op';
import { Ledger } from '../../src/records/ledger';
import type { Role, Tier } from '../../src/records/types';
import { RefusalError } from '../../src/rules/refusal';

/** Validates, judges and applies a save as a phone or the server would. */
export function apply(ledger: Ledger, input: Draft | Proposal | Edit[], role: Role = 'keeper') {
  const draft = Array.isArray(input) ? { title: 'Test', edits: input } : input;
  const proposal = 'edits' in draft ? propose(ledger, draft) : draft;
  for (const change of proposal.changes) changeSchema.parse(change);
  const verdict = judge(ledger, proposal, role);
  if (verdict.refusal) throw new RefusalError(verdict.refusal);
  ledger.putAll(verdict.writes);
  return { ...proposal, notices: verdict.notices };
}

export function emptyCemetery(tier: Tier = 'pro') {
  const ledger = new Ledger(newId());
  apply(ledger, [{ entity: 'cemetery', id: ledger.cemeteryId, set: { name: 'Test Hill', tier } }]);
  return ledger;
}

/** A cemetery with one section, North. `at(row, col)` is a cell's id. */
export function cemeteryWithSection({ tier = 'pro' as Tier, rows = 5, cols = 10 } = {}) {
  const ledger = emptyCemetery(tier);
  const sectionId = newSectionId();
  apply(ledger, [{ entity: 'section', id: sectionId, set: { name: 'North', rows, cols } }]);
  return { ledger, sectionId, at: (row: number, col: number) => cellIdAt(sectionId, row, col) };
}
