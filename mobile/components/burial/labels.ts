export const DATE_LABELS = { birth: 'Born', death: 'Died', burialDate: 'Buried' } as const;
