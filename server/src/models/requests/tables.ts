import {
  centreSchema,
  requestKinds,
  type Day,
  type RequestKind,
  type RequestRecord,
} from '@covid-health/domain';
import {sql, type SQL} from 'drizzle-orm';

import {toIso} from '../../db/columns';
import {declarations, registrations, tickets} from '../../db/schema/requests';
import {columnList, jsonRow} from '../../db/statements';

export const requestTables = {test: registrations, declaration: declarations, ticket: tickets};

export type Stored<Kind extends RequestKind = RequestKind> = RequestRecord<Kind> & {
  arrival: number;
  createdOn: Day;
  clockMoveAt: string | null;
};

export function forEachKind<Value>(make: (kind: RequestKind) => Value): Record<RequestKind, Value> {
  const entries = requestKinds.map(kind => [kind, make(kind)]);
  return Object.fromEntries(entries) as Record<RequestKind, Value>;
}

export const centreColumns = columnList(Object.keys(centreSchema.shape));

// The fragments below read a table that the query names `request`.

export function recordColumns(kind: RequestKind): SQL {
  const centre = sql`select ${centreColumns} from facilities where id = request."facilityId"`;
  return kind === 'test' ? sql`request.*, ${jsonRow(centre)} as facility` : sql`request.*`;
}

export const mobileColumn = sql`(select mobile from users where id = request."userId") as mobile`;

export function withUtcCreation<Row extends {createdAt: string}>(row: Row): Row {
  row.createdAt = toIso(row.createdAt);
  return row;
}

export function withUtcTime<Row extends {at: string}>(row: Row): Row {
  row.at = toIso(row.at);
  return row;
}
