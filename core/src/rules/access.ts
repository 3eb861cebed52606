import { isWithin } from '../grid/plots';
import { LIMITS } from '../limits';
import type { Ledger } from '../records/ledger';
import { TIERS } from '../records/schemas';
import type { Role, Tier } from '../records/types';
import { refuse, type Refusal } from './refusal';

export const TIER_NAMES: Record<Tier, string> = { standard: 'Standard', solo: 'Solo', pro: 'Pro' };

interface Permission {
  words: string;
  tier: Tier;
  keeperOnly: boolean;
}

const PERMISSIONS = {
  edit: { words: 'change plots and burials', tier: 'standard', keeperOnly: false },
  sections: { words: 'change sections', tier: 'standard', keeperOnly: true },
  deeds: { words: 'change deeds', tier: 'standard', keeperOnly: true },
  settings: { words: 'change the cemetery or its plan', tier: 'standard', keeperOnly: true },
  import: { words: 'import records', tier: 'solo', keeperOnly: true },
  export: { words: 'export records', tier: 'solo', keeperOnly: true },
  deedPdf: { words: 'print deeds', tier: 'solo', keeperOnly: false },
  history: { words: 'see the history', tier: 'pro', keeperOnly: false },
  team: { words: 'invite volunteers', tier: 'pro', keeperOnly: true },
  publish: { words: 'publish a public page', tier: 'pro', keeperOnly: true },
} satisfies Record<string, Permission>;

export type Ability = keyof typeof PERMISSIONS;
const READING_ABILITIES: readonly Ability[] = ['deedPdf', 'history'];

/** Why this member may not do this on this tier, or null. */
export function accessRefusal(ability: Ability, role: Role, tier: Tier): Refusal | null {
  const { words, tier: needed, keeperOnly } = PERMISSIONS[ability];
  if (role === 'volunteer' && keeperOnly) return refuse(`Only the keeper can ${words}.`, 'role');
  if (role === 'volunteer' && tier !== 'pro' && !READING_ABILITIES.includes(ability)) {
    return refuse(
      'Volunteers can read but not change records until the keeper returns to the Pro plan.',
      'tier',
    );
  }
  if (TIERS.indexOf(tier) >= TIERS.indexOf(needed)) return null;
  return refuse(`You need the ${TIER_NAMES[needed]} plan to ${words}.`, 'tier');
}

export interface Usage {
  sections: number;
  /** Cells that are plots; paths, trees and unusable ground are free. */
  plots: number;
}

function measureUsage(ledger: Ledger): Usage {
  let plots = 0;
  for (const section of ledger.sections) {
    const features = ledger
      .cellsOfSection(section.id)
      .filter((cell) => cell.kind !== 'plot' && isWithin(section, cell.id));
    plots += section.rows * section.cols - features.length;
  }
  return { sections: ledger.sections.length, plots };
}

export function usageOf(ledger: Ledger): Usage {
  return ledger.derive(measureUsage, ['section', 'cell']);
}

export function standardLimitRefusal({ sections, plots }: Usage): Refusal | null {
  if (sections <= LIMITS.standardSections && plots <= LIMITS.standardPlots) return null;
  return refuse(
    `The Standard plan covers one section of up to ${LIMITS.standardPlots} plots. Choose Solo or Pro to add more.`,
    'tier',
  );
}

/** Why nothing can be added to a cemetery left over Standard's limits by a downgrade, or null. */
export function additionRefusal(ledger: Ledger): Refusal | null {
  return ledger.cemetery.tier === 'standard' ? standardLimitRefusal(usageOf(ledger)) : null;
}

export function newSectionRefusal(ledger: Ledger): Refusal | null {
  if (ledger.cemetery.tier !== 'standard') return null;
  const { sections, plots } = usageOf(ledger);
  return standardLimitRefusal({ sections: sections + 1, plots });
}
