import { z } from 'zod';
import { partialDateSchema } from '../dates/partialDate';
import { shortText } from '../records/fields';
import { endpoint, inCemetery } from './endpoint';

const publicationSchema = z.object({
  publishedAt: z.string(),
  burials: z.int(),
  photos: z.int(),
  /** People left out because they may be living. */
  mayBeLiving: z.int(),
  /** Photos to be shown publicly whose pictures had not reached the server. */
  photosWaiting: z.int(),
});
export type Publication = z.infer<typeof publicationSchema>;

const publishingSchema = z.object({
  /** Whole where the server knows its public address; otherwise a path on the server. */
  address: z.string(),
  /** Null while nothing is public. */
  publication: publicationSchema.nullable(),
});
export type Publishing = z.infer<typeof publishingSchema>;

export const getPublishing = endpoint({
  method: 'GET',
  path: '/publish',
  summary: 'The public page’s address, and what was last published (keeper, Pro).',
  request: inCemetery,
  reply: publishingSchema,
});

export const publish = endpoint({
  method: 'POST',
  path: '/publish',
  summary: 'Replace the public page’s snapshot with the records as they stand (keeper, Pro).',
  request: inCemetery,
  reply: publishingSchema,
});

export const unpublish = endpoint({
  method: 'POST',
  path: '/unpublish',
  summary: 'Delete the snapshot. The address stays the cemetery’s (keeper).',
  request: inCemetery,
  reply: publishingSchema,
});

const smallGridSchema = z.object({
  /** Labels of the rows shown, from the top, and of the plots, from the left. */
  rows: z.array(z.string()),
  plots: z.array(z.string()),
  /** A string for each row: `.` a plot, `p` a path, `t` a tree, `u` unusable ground. */
  ground: z.array(z.string()),
  /** The grave's square, counted from 0 at the top left. */
  x: z.int(),
  y: z.int(),
});
export type SmallGrid = z.infer<typeof smallGridSchema>;

const date = partialDateSchema.nullable();

/** The place's fields are null for a burial whose place isn't known. */
const publicBurialSchema = z.object({
  name: z.string(),
  birth: date,
  death: date,
  burialDate: date,
  section: z.string().nullable(),
  row: z.string().nullable(),
  plot: z.string().nullable(),
  grid: smallGridSchema.nullable(),
  /** A path on the server. */
  photo: z.string().nullable(),
});
export type PublicBurial = z.infer<typeof publicBurialSchema>;

const publicResultsSchema = z.object({
  cemetery: z.string(),
  total: z.int(),
  page: z.int(),
  pages: z.int(),
  results: z.array(publicBurialSchema),
});
export type PublicResults = z.infer<typeof publicResultsSchema>;

export const searchPublic = endpoint({
  method: 'GET',
  path: '/public/:slug/search',
  summary: 'Published burials whose surname starts this way, ignoring case and accents.',
  request: z.object({ surname: shortText, page: z.coerce.number().int().min(1).default(1) }),
  reply: publicResultsSchema,
});
