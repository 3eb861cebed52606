import type { Owner } from './types';

/** "Edwin Whitlock (deed 41)". */
export function deedTitle(owner: Owner | undefined): string {
  if (!owner) return 'an unknown deed';
  return owner.deedNumber ? `${owner.name} (deed ${owner.deedNumber})` : owner.name;
}
