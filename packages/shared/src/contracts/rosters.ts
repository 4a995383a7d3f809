import { z } from 'zod';
import { readingFieldSchema } from './alertRules';
import { enrolRequestSchema } from './enrolments';
import { dateSchema, idSchema } from './fields';
import { channelSchema } from './invites';

export const ROSTER_LIMIT_MEGABYTES = 2;
export const MOST_ROSTER_ROWS = 1000;
export const MOST_ROSTER_COLUMNS = 60;
export const LONGEST_ROSTER_CELL = 300;
/** The app sends a roster in parts, so that each is answered well within a request's time limit. */
export const MOST_ENROLMENTS_AT_ONCE = 25;

const cellsSchema = z.array(z.string().max(LONGEST_ROSTER_CELL)).max(MOST_ROSTER_COLUMNS);

/** The row's number in the file, as a spreadsheet shows it. */
const rowNumberSchema = z.int32().min(1);

export const rosterFieldSchema = z.enum([
  'name',
  'firstName',
  'surname',
  'dateOfBirth',
  'recordNumber',
  'email',
  'phone',
  'language',
  'startDate',
  'startTime',
  'assignee',
]);
export type RosterField = z.infer<typeof rosterFieldSchema>;

/** What one column holds. Null leaves the column out. */
const rosterColumnSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('field'), field: rosterFieldSchema }),
    z.object({ kind: z.literal('option'), optionId: idSchema }),
    z.object({ kind: z.literal('target'), field: readingFieldSchema }),
  ])
  .nullable();
export type RosterColumn = z.infer<typeof rosterColumnSchema>;

/** A file as text, without its title and empty rows. The server keeps no copy. */
export const rosterSchema = z.object({
  /** Empty text where the file has no header. */
  headings: cellsSchema,
  /** One for each heading. The server proposes them, and staff correct them. */
  columns: z.array(rosterColumnSchema).max(MOST_ROSTER_COLUMNS),
  rows: z.array(z.object({ number: rowNumberSchema, cells: cellsSchema })).max(MOST_ROSTER_ROWS),
});
export type Roster = z.infer<typeof rosterSchema>;

export const rosterFileQuerySchema = z.object({ pathwayId: idSchema });
export type RosterFileQuery = z.infer<typeof rosterFileQuerySchema>;

export const dateOrderSchema = z.enum(['day_first', 'month_first']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

export const rosterPreviewRequestSchema = rosterSchema.extend({
  pathwayId: idSchema,
  /** This and the start date are for rows that give none. */
  assigneeId: idSchema.optional(),
  startDate: dateSchema.optional(),
  /** For rows that have both addresses. */
  channel: channelSchema,
  /** The answer to an earlier preview's `dateQuestion`. */
  dateOrder: dateOrderSchema.optional(),
});
export type RosterPreviewRequest = z.infer<typeof rosterPreviewRequestSchema>;

const previewedRowSchema = z.object({
  number: rowNumberSchema,
  /** As far as it could be read. */
  name: z.string(),
  /** A `doubtful` row is one that the enrolling form would ask about. It is enrolled only if staff tick it. */
  verdict: z.enum(['ready', 'doubtful', 'already_enrolled', 'refused']),
  /** Sentences in the reader's language, each naming its cause. */
  reasons: z.array(z.string()),
  /** For a row that is ready or doubtful. */
  request: enrolRequestSchema.nullable(),
});
export type PreviewedRow = z.infer<typeof previewedRowSchema>;

export const rosterPreviewSchema = z.object({
  /** A date that can be read both ways, where no row settles the order. There are then no `rows`. */
  dateQuestion: z
    .object({ written: z.string(), dayFirst: dateSchema, monthFirst: dateSchema })
    .nullable(),
  rows: z.array(previewedRowSchema),
});
export type RosterPreview = z.infer<typeof rosterPreviewSchema>;

export const enrolRowsRequestSchema = z.object({
  rows: z
    .array(z.object({ number: rowNumberSchema, request: enrolRequestSchema }))
    .max(MOST_ENROLMENTS_AT_ONCE),
});
export type EnrolRowsRequest = z.infer<typeof enrolRowsRequestSchema>;

const rowOutcomeSchema = z.object({
  number: rowNumberSchema,
  outcome: z.enum(['enrolled', 'already_enrolled', 'refused']),
  reasons: z.array(z.string()),
});
export type RowOutcome = z.infer<typeof rowOutcomeSchema>;

/** Each row is enrolled by itself, so a refused one holds up no other. */
export const enrolledRowsSchema = z.object({ rows: z.array(rowOutcomeSchema) });
export type EnrolledRows = z.infer<typeof enrolledRowsSchema>;
