import {
  STATEMENT_LIMITS,
  statementFormat,
  type StatementFormat,
  type StatementPreview,
} from '@lcs/contracts/api/statements';
import { id, text } from '@lcs/contracts/fields';
import { invalid, isRefusal } from '@lcs/contracts/refusal';
import { attempt, isEqual } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../../../platform/database/tables';
import { findPartner } from '../partners/records';
import type { PartnerRow } from '../partners/tables';
import { findHeadings } from './columns';
import { MEGABYTE, readGrid, tooLarge } from './grid';
import { textOf, type Row } from './rows';

export interface Upload {
  partner: PartnerRow;
  fileName: string;
  bytes: Buffer;
  /** What staff have just said about this bank's files, if anything. */
  said: StatementFormat;
}

const PREVIEW_ROWS = 12;
const PREVIEW_CELL = 60;
const fileName = text(200).catch('');
const LIMITS = {
  fileSize: STATEMENT_LIMITS.megabytes * MEGABYTE,
  files: 1,
  fields: 4,
  fieldSize: 1000,
};

async function readForm(
  request: FastifyRequest,
): Promise<{ fields: Map<string, unknown>; file?: Pick<Upload, 'fileName' | 'bytes'> }> {
  const fields = new Map<string, unknown>();
  let file;
  try {
    for await (const part of request.parts({ limits: LIMITS })) {
      if (part.type === 'field') fields.set(part.fieldname, part.value);
      else file = { fileName: fileName.parse(part.filename), bytes: await part.toBuffer() };
    }
  } catch (error) {
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw isTooLarge ? tooLarge() : invalid('file', 'file_unreadable');
  }
  return { fields, file };
}

export async function receiveUpload(db: Db, request: FastifyRequest): Promise<Upload> {
  const { fields, file } = await readForm(request);
  const partnerId = id.safeParse(fields.get('partnerId')).data;
  if (!partnerId) throw invalid('partnerId', 'required');
  if (!file) throw invalid('file', 'required');
  const [, sent] = attempt((): unknown => JSON.parse(String(fields.get('format') ?? '{}')));
  const said = statementFormat.safeParse(sent).data;
  if (!said) throw invalid('format', 'bad_value');
  return { ...file, said, partner: await findPartner(db, partnerId) };
}

/** Columns that staff chose hold until the bank's headings change to others that are recognised. */
export async function openUpload({ partner, bytes, said }: Upload): Promise<{
  rows: Row[];
  format: StatementFormat;
  toRemember: PartnerRow['statementFormat'];
}> {
  const known = { ...partner.statementFormat, ...said };
  const rows = await readGrid(bytes, known);
  const recognised = findHeadings(rows)?.columns;
  const toRemember = said.columns ? { ...known, chosenOver: recognised } : known;
  const isSameLayout = !recognised || isEqual(recognised, toRemember.chosenOver);
  return {
    rows,
    format: { ...known, columns: isSameLayout ? known.columns : recognised },
    toRemember,
  };
}

export async function previewOf(upload: Upload): Promise<StatementPreview> {
  try {
    const { rows, format } = await openUpload(upload);
    const start = findHeadings(rows)?.index ?? 0;
    const shown = rows
      .slice(start, start + PREVIEW_ROWS)
      .map(({ cells }) => cells.map((cell) => textOf(cell).slice(0, PREVIEW_CELL)));
    return { rows: shown, format };
  } catch (error) {
    if (!isRefusal(error, 'statement_needs_encoding')) throw error;
    return { rows: [], format: { ...upload.partner.statementFormat, ...upload.said } };
  }
}
