const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  sectionSide: 200,
  sections: 500,
  cemeteryName: 80,
  shortText: 200,
  longText: 20_000,
  /** A join travels in one op, so it can be no larger than one. */
  joinedCells: 1_000,
  changesPerOp: 1_000,
  opsPerPush: 100,
  importRows: 10_000,
  importBytes: 20 * MEGABYTE,
  loadBytes: 200 * MEGABYTE,
  photoBytes: 15 * MEGABYTE,
  /** The long side of a photo as it is kept. */
  photoSide: 2048,
  photoPixels: 60_000_000,
  requestBytes: 5 * MEGABYTE,
  standardSections: 1,
  standardPlots: 200,
  volunteerSeats: 3,
  earliestYear: 1600,
  /** decimal(10,2) */
  priceCents: 9_999_999_999,
} as const;
