import {
  readingKey,
  refCount,
  formatRef,
  statuses,
  type Day,
  type FieldError,
  type RequestKind,
  type RequestRecord,
} from '@covid-health/domain';
import {sql, type SQL} from 'drizzle-orm';
import {randomInt, randomUUID} from 'node:crypto';
import type * as z from 'zod';

import {readRequest} from './details';
import {insertsOf, type Insert} from './inserts';
import {bodyDigestOf, keyUseColumn, requireSameBody, retryingClashes, type KeyUse} from './retries';
import {countAction} from './tally';
import type {statusEvents} from '../../db/schema/history';
import {accept, soundId, type Form} from '../forms';
import {asked, callerRead, type Caller} from '../sessions';
import type {Store} from '../store';

type Assigned = 'id' | 'ref' | 'userId' | 'status' | 'version' | 'createdAt';

export interface ChosenIds {
  districtId: string | null;
  facilityId: string | null;
}

/** What sets one kind's submission apart. */
export interface SubmissionRules<Kind extends RequestKind, Input, Facts> {
  kind: Kind;
  /** The rules that hold on any day, by which a retry is compared with its first send. */
  fields: z.ZodType<Input>;
  inputOn: (today: Day) => z.ZodType<Input>;
  /** Read with the caller. They may use `users`, and the asked `today` and chosen ids. */
  factColumns: SQL[];
  fieldErrorsIn: (facts: Facts, chosen: ChosenIds) => FieldError[];
  /** The record's own fields, and the name that a search finds it by. It may refuse. */
  decide: (
    input: Input,
    facts: Facts & Caller,
    today: Day,
  ) => Omit<RequestRecord<Kind>, Assigned> & {searchName: string};
}

export interface Submission {
  token: string;
  form: Form;
  idempotencyKey?: string | null;
}

export type Submit<Kind extends RequestKind = RequestKind> = (
  store: Store,
  submission: Submission,
) => Promise<RequestRecord<Kind>>;

/** A version 7 UUID. Ids that follow the clock fill their indexes at one end. */
function timeOrderedId(nowMs: number): string {
  const time = nowMs.toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}

/**
 * Two round trips and no transaction: one read of all that the rules need, then one write that is
 * guarded by the account's version. Of parallel calls one wins, and the others start again.
 */
export function submitter<Kind extends RequestKind, Input, Facts>(
  rules: SubmissionRules<Kind, Input, Facts>,
): Submit<Kind> {
  const {kind} = rules;
  const inserts = insertsOf(kind);
  const readFacts = callerRead<Facts & {keyUse: KeyUse | null}>(
    `read_before_${kind}`,
    keyUseColumn(sql`users.id`, asked('idempotencyKey')),
    ...rules.factColumns,
  );
  // Building a schema costs far more than using one.
  let known = {today: '', schema: rules.fields};

  const attempt = async (
    store: Store,
    submission: Submission,
    insert: Insert,
  ): Promise<RequestRecord<Kind>> => {
    const {token, form, idempotencyKey = null} = submission;
    const {ms, iso, today} = store.clock.now();
    const chosen = {
      districtId: soundId(form, 'districtId'),
      facilityId: soundId(form, 'facilityId'),
    };
    const facts = await readFacts(store, token, {today, idempotencyKey, ...chosen});
    if (facts.keyUse) {
      requireSameBody(facts.keyUse, bodyDigestOf(kind, rules.fields.safeParse(form).data));
      return readRequest(store, facts, kind, facts.keyUse.entityId);
    }

    if (known.today !== today) known = {today, schema: rules.inputOn(today)};
    const input = accept(known.schema, form, rules.fieldErrorsIn(facts, chosen));
    const own = rules.decide(input, facts, today);
    const tally = countAction(store, facts, 'requests');
    // V8 builds an object several times faster when its spread comes last.
    const record = {
      id: timeOrderedId(ms),
      ref: formatRef(kind, randomInt(refCount)),
      userId: facts.id,
      status: statuses[kind][0],
      version: 1,
      createdAt: iso,
      createdOn: today,
      nameKey: readingKey(own.searchName),
      ...own,
    };
    const event: typeof statusEvents.$inferInsert = {
      entityType: kind,
      entityId: record.id,
      version: record.version,
      kind: 'status',
      to: record.status,
      at: iso,
      byUserId: facts.id,
      byRole: 'citizen',
      idempotencyKey,
      bodyDigest: idempotencyKey && bodyDigestOf(kind, input),
    };
    const account = {id: facts.id, version: facts.version, tally};
    if (!(await insert(store.db, {account, record, event}))) {
      return attempt(store, submission, inserts.alone);
    }
    store.afterChange([facts.id]);
    return record as unknown as RequestRecord<Kind>;
  };
  return (store, submission) => retryingClashes(() => attempt(store, submission, inserts.together));
}
