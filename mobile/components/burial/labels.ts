export const DATE_LABELS = { birth: 'Born', death: 'Died', burialDate: 'Buried' } as const;
export const REMAINS_LABELS = { casket: 'Casket', cremains: 'Cremains' } as const;
