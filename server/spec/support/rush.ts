import {addDays} from '@covid-health/domain';
import {sql} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {expect} from 'vitest';

import {Client, times, type Answer} from './client';
import type {Db} from '../../src/db/database';
import {rowsOf} from '../../src/db/statements';
import {aMobile} from '../factories/forms';
import {tests, type aState} from '../factories/state';

const citizensPerRush = 6;
export const registrationsPerRush = citizensPerRush * 3;

/** Citizens register while an officer schedules in bulk, and all that they are told is kept. */
export class Rush {
  private registered: string[] = [];
  private unscheduled: string[] = [];
  private scheduled: string[] = [];
  private bulkMoves: string[][] = [];
  private unanswered: ((url: string) => Promise<boolean>)[] = [];
  interruptions = 0;

  constructor(private here: Awaited<ReturnType<typeof aState>>) {}

  /** The answer's body, or null if the call was cut off or met an outage. */
  private async outcome(call: Promise<Answer>, status: number) {
    const answer = await call.catch(() => null);
    if (!answer || answer.status === 503) {
      this.interruptions++;
      return null;
    }
    expect(answer.status, JSON.stringify(answer.body)).toBe(status);
    return answer.body;
  }

  private async register(url: string, citizen: Client, form: object) {
    const key = {'idempotency-key': randomUUID()};
    const send = async (to: string) => {
      const record = await this.outcome(citizen.on(to).post(tests, form, key), 201);
      if (record) for (const list of [this.registered, this.unscheduled]) list.push(record.id);
      return Boolean(record);
    };
    const isAnswered = await send(url);
    if (!isAnswered) this.unanswered.push(send);
    return isAnswered;
  }

  private async schedule(url: string) {
    const ids = this.unscheduled.splice(0);
    this.bulkMoves.push(ids);
    const call = this.here.officer.on(url).patch(tests, {ids, status: 'scheduled'});
    const result = await this.outcome(call, 200);
    this.scheduled.push(...(result?.changed ?? []));
    expect(result?.refused ?? []).toEqual([]);
  }

  /** As phones do, with the same key. */
  async retryUnanswered(url: string) {
    for (const send of this.unanswered.splice(0)) expect(await send(url)).toBe(true);
  }

  /** Calls `disaster` in the thick of it, once so many registrations have been answered. */
  async run(url: string, answersFirst: number, disaster: () => Promise<unknown>) {
    await this.retryUnanswered(url);
    const preferredDate = addDays((await new Client(url).read('/health')).today, 1);
    const citizens = await Promise.all(
      times(citizensPerRush, () => new Client(url).signIn(aMobile())),
    );
    let [answers, struck] = [0, undefined as Promise<unknown> | undefined];
    const registering = citizens.map(async citizen => {
      for (const form of times(3, () => this.here.formOf('test', {preferredDate}))) {
        if (!(await this.register(url, citizen, form))) return;
        if (++answers === answersFirst) struck = disaster();
      }
    });
    const scheduling = async () => {
      while (!struck) await (this.unscheduled.length > 1 ? this.schedule(url) : nextTurn());
    };
    await Promise.all([...registering, scheduling()]);
    await struck;
  }

  async expectAllKeptIn(db: Db) {
    const rows = await rowsOf<any>(
      db,
      sql`select id, status, "slotDate" is not null as "hasSlot", version,
        array(select "to" from status_events where "entityId" = test.id order by version) as events,
        array(select "to" from pushes where "entityId" = test.id) as pushes,
        (select version from users where id = test."userId")
          = sum(version) over (partition by "userId") as "accountAgrees"
        from test_registrations test`,
    );
    expect(rows.map(({id}) => id).sort()).toEqual([...this.registered].sort());
    const isScheduled = (id: string) => rows.find(row => row.id === id).status === 'scheduled';
    for (const {id, ...row} of rows) {
      const events = isScheduled(id) ? ['submitted', 'scheduled'] : ['submitted'];
      expect(row).toEqual({
        status: events.at(-1),
        hasSlot: isScheduled(id),
        version: events.length,
        events,
        pushes: events.slice(1),
        accountAgrees: true,
      });
    }
    expect(this.scheduled).not.toEqual([]);
    expect(this.scheduled.filter(id => !isScheduled(id))).toEqual([]);
    expect(this.bulkMoves.filter(ids => new Set(ids.map(isScheduled)).size > 1)).toEqual([]);
  }
}
