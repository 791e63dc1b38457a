import type {Day, RequestKind} from '@covid-health/domain';
import {sql, type SQL} from 'drizzle-orm';

import type {Stored} from './tables';
import {columnList} from '../../db/statements';

const shared = ['id', 'ref', 'userId', 'districtId', 'status', 'version', 'clockMoveAt'] as const;

interface OwnFields {
  test: {preferredDate: Day; slotDate: Day | null; centreActive: boolean};
  declaration: {endDate: Day};
  ticket: {photoKey: string | null};
}

/** As much of a request as a change to it is decided on. A bulk move reads hundreds. */
export type Standing<Kind extends RequestKind = RequestKind> = {
  [Each in Kind]: Pick<Stored<Each>, (typeof shared)[number]> & OwnFields[Each];
}[Kind];

const ownColumns: Record<RequestKind, SQL> = {
  test: sql`"preferredDate", "slotDate",
    (select active from facilities where id = request."facilityId") as "centreActive"`,
  declaration: sql`"endDate"`,
  ticket: sql`"photoKey"`,
};

/** For a query that names its table `request`. */
export function standingColumns(kind: RequestKind): SQL {
  return sql`${columnList(shared)}, ${ownColumns[kind]}`;
}
