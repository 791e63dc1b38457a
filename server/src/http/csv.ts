import {create as attachment} from 'content-disposition';
import {stringify} from 'csv-stringify/sync';
import type {FastifyReply} from 'fastify';

import {sendFile} from './files';

export type Cell = string | number | null;

/** Excel reads a file as UTF-8 only when it starts with the byte order mark. */
export function sendCsv(reply: FastifyReply, fileName: string, rows: Cell[][]): FastifyReply {
  const csv = stringify(rows, {
    bom: true,
    escape_formulas: true,
    // Where Excel splits on semicolons, one in a name would start a cell that is not escaped.
    quoted_match: ';',
    record_delimiter: 'windows',
  });
  reply.header('content-disposition', attachment(fileName));
  return sendFile(reply, 'text/csv; charset=utf-8', csv);
}
