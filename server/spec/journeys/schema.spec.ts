import {sql} from 'drizzle-orm';
import {integer, pgTable, uuid} from 'drizzle-orm/pg-core';
import {randomUUID} from 'node:crypto';
import {expect, onTestFinished, test} from 'vitest';
import * as z from 'zod';

import {inserts, write} from '../../src/db/rows';
import {shapeTagOf} from '../../src/http/listings';
import {setUpDistrict} from '../factories/state';
import {setUpServer} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);

function run(statement: string) {
  return server.context.store.db.execute(sql.raw(statement));
}

test('a new column with a default breaks no write', async () => {
  for (const table of ['test_registrations', 'status_events', 'pushes', 'users']) {
    await run(`alter table ${table} add column added int not null default 7`);
    onTestFinished(async () => void (await run(`alter table ${table} drop column added`)));
  }
  const {path} = await here.move(await here.submit('test'), 'scheduled');
  expect((await here.citizen.read(path)).status).toBe('scheduled');
});

test('a row that leaves a column out gets its default', async () => {
  const {db} = server.context.store;
  const table = pgTable('scratch', {id: uuid(), count: integer().notNull().default(7)});
  await run('create table scratch (id uuid, count int not null default 7)');
  onTestFinished(async () => void (await run('drop table scratch')));
  await write(db, inserts(table, [{id: randomUUID()}, {id: randomUUID(), count: 0}]));
  expect(await db.select().from(table).orderBy(table.count)).toMatchObject([
    {count: 0},
    {count: 7},
  ]);
});

test("a list's tag changes with its records' fields", () => {
  const record = z.object({id: z.string()});
  expect(shapeTagOf(record)).toBe(shapeTagOf(z.object({id: z.string()})));
  expect(shapeTagOf(record)).not.toBe(shapeTagOf(record.extend({version: z.number()})));
});

test.each([
  [`update test_registrations set status = 'open'`, 'tests_status'],
  [`update test_registrations set version = 0`, 'tests_version'],
  [`update facilities set beds = '[{"total": 1, "occupied": 2}]'`, 'facilities_beds'],
  [`update status_events set "byUserId" = gen_random_uuid()`, 'byUserId'],
  [`update pushes set "userId" = gen_random_uuid()`, 'userId'],
  [`update tickets set "photoKey" = gen_random_uuid()`, 'photoKey'],
])('the database itself refuses %s', async (statement, constraint) => {
  await here.move(await here.submit('test'), 'scheduled');
  await here.submit('ticket');
  await expect(run(statement)).rejects.toMatchObject({
    cause: {constraint: expect.stringContaining(constraint)},
  });
});
