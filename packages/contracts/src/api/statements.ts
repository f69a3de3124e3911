import { z } from 'zod';
import { day, empty, id, moment, money, person } from '../fields';
import { route } from '../route';
import { countedPageOf, countedQuery, dayRange, phrase } from './staff';

export const STATEMENT_LIMITS = { megabytes: 5, unpacked: 40, rows: 25_000, columns: 60 };

export const ENCODINGS = ['utf-8', 'windows-1256', 'utf-16le'] as const;
export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export const DECIMAL_MARKS = ['.', ','] as const;
export const COLUMN_ROLES = [
  'date',
  'reference',
  'debit',
  'credit',
  'amount',
  'direction',
  'balance',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

const place = z.int().min(0).max(STATEMENT_LIMITS.columns);
const columns = z
  .partialRecord(z.enum(COLUMN_ROLES), place)
  .describe('Each column by its place, from 0. All others are read as the description.');

/** What staff have said about one bank's files. */
export const statementFormat = z
  .object({
    encoding: z.enum(ENCODINGS),
    dateOrder: z.enum(DATE_ORDERS),
    decimalMark: z.enum(DECIMAL_MARKS),
    columns,
  })
  .partial();
export type StatementFormat = z.infer<typeof statementFormat>;

export const statement = z.object({
  id,
  partnerId: id,
  partnerName: phrase,
  fileName: z.string(),
  status: z.enum(['waiting', 'posting', 'posted', 'rejected']),
  matched: z.int().describe('Lines that a top-up, a payout or an entry by hand accounts for.'),
  unmatched: z.int().describe('Lines that wait in suspense for staff.'),
  repeated: z.int().describe('Lines that an earlier statement has posted.'),
  credits: money.describe('The new lines that bring money in.'),
  debits: money,
  firstDay: day,
  lastDay: day,
  importer: person,
  approvalId: id,
  createdAt: moment,
});
export type Statement = z.infer<typeof statement>;

export const LINE_OUTCOMES = ['matched', 'unmatched', 'repeated'] as const;
/** Why a line was left for staff. */
export const LINE_HINTS = [
  'no_reference',
  'several_references',
  'ref_used',
  'maybe_repeat',
  'maybe_by_hand',
  'amount_differs',
  'own_case',
  'changed',
  'taken_back',
] as const;

export const statementLine = z.object({
  id,
  statementId: id,
  partnerName: phrase,
  line: z.int().describe('Its line in the file.'),
  day,
  bankRef: z.string(),
  description: z.string(),
  amount: money.describe('Negative for a debit.'),
  outcome: z.enum(LINE_OUTCOMES),
  hint: z.enum(LINE_HINTS).nullable(),
  payee: person.nullable(),
  unassigned: money.describe('The part of it that is in suspense.'),
  isProposed: z.boolean().describe('An assignment of it waits for a second operator.'),
});
export type StatementLine = z.infer<typeof statementLine>;

export const statementPreview = z.object({
  rows: z.array(z.array(z.string())).describe('The first rows, or none in the wrong encoding.'),
  format: statementFormat.describe('What is remembered, with the columns that were recognised.'),
});
export type StatementPreview = z.infer<typeof statementPreview>;

const form = z.object({
  partnerId: id,
  format: z.string().optional().describe('A statement format as JSON. An import remembers it.'),
  file: z.file().describe('CSV or XLSX. It comes last.'),
});
const desks = ['finance'] as const;
const readers = ['finance', 'audit'] as const;

export const statementRoutes = {
  preview: route({
    method: 'POST',
    path: '/staff/bank/statements/preview',
    desks,
    summary: "A file's first rows, to map its columns on. Nothing is stored",
    form,
    reply: statementPreview,
  }),
  upload: route({
    method: 'POST',
    path: '/staff/bank/statements',
    desks,
    summary: 'Read and match a bank statement. Nothing is credited until another operator approves',
    form,
    reply: statement,
  }),
  approve: route({
    method: 'POST',
    path: '/staff/bank/statements/:id/approve',
    desks,
    summary: "Post another operator's statement. Repeating my own approval does no harm",
    body: empty,
    reply: statement,
  }),
  list: route({
    method: 'GET',
    path: '/staff/bank/statements',
    desks: readers,
    summary: 'Statements, newest first',
    query: countedQuery.extend(dayRange.shape),
    reply: countedPageOf(statement),
  }),
  one: route({
    method: 'GET',
    path: '/staff/bank/statements/:id',
    desks: readers,
    summary: 'One statement',
    reply: statement,
  }),
  lines: route({
    method: 'GET',
    path: '/staff/bank/statements/:id/lines',
    desks: readers,
    summary: "A statement's lines, oldest first",
    query: countedQuery.extend({ outcome: z.enum(LINE_OUTCOMES).optional() }),
    reply: countedPageOf(statementLine),
  }),
  suspense: route({
    method: 'GET',
    path: '/staff/bank/suspense',
    desks: readers,
    summary: 'Posted lines that wait for staff to assign them, oldest first',
    query: countedQuery.extend(dayRange.shape),
    reply: countedPageOf(statementLine),
  }),
};
