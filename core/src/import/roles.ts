/** What a column can be read as, in the order and words that the keeper is offered. */
export const ROLE_LABELS = {
  extra: 'Add to notes, with its heading',
  drop: 'Leave out',
  fullName: 'Full name',
  title: 'Title (Mrs, Rev)',
  givenNames: 'First name',
  middleNames: 'Middle name',
  surname: 'Surname',
  suffix: 'Suffix (Jr, III)',
  otherNames: 'Other names',
  birth: 'Birth date',
  death: 'Death date',
  burialDate: 'Burial date',
  lifespan: 'Birth and death together',
  section: 'Section',
  row: 'Row',
  plot: 'Plot',
  location: 'Section-row-plot together',
  locationNote: 'Location note',
  status: 'Status (reserved or not)',
  remains: 'Casket or cremains',
  cremated: 'Cremated (yes or no)',
  veteran: 'Veteran',
  funeralHome: 'Funeral home',
  officiant: 'Officiant',
  inscription: 'Inscription',
  notes: 'Notes',
  birthYear: 'Birth year',
  birthMonth: 'Birth month',
  birthDay: 'Birth day of the month',
  deathYear: 'Death year',
  deathMonth: 'Death month',
  deathDay: 'Death day of the month',
  burialYear: 'Burial year',
  burialMonth: 'Burial month',
  burialDay: 'Burial day of the month',
} as const;

export type ColumnRole = keyof typeof ROLE_LABELS;

export const NAME_ROLES: readonly ColumnRole[] = ['fullName', 'givenNames', 'surname'];

const SHARED_ROLES: readonly ColumnRole[] = [
  'extra',
  'drop',
  'middleNames',
  'otherNames',
  'section',
  'locationNote',
  'inscription',
  'notes',
];

/** Whether several columns may have this role, their text being joined. */
export function isShared(role: ColumnRole): boolean {
  return SHARED_ROLES.includes(role);
}

/** Gives a column a role. A column that loses the role goes to the notes, so nothing is lost. */
export function withRole(
  roles: readonly ColumnRole[],
  column: number,
  role: ColumnRole,
): ColumnRole[] {
  return roles.map((current, index) => {
    if (index === column) return role;
    return current === role && !isShared(role) ? 'extra' : current;
  });
}
