import {expect} from '@playwright/test';
import {readFile} from 'node:fs/promises';

import {button, choose, fill, phone, press, test, text} from './support/app';
import {apiAs, mobiles} from './support/state';

test('a clerk checks in twenty people and five walk-ins, and the numbers agree', async ({
  openApp,
  server,
  state,
}) => {
  const booked: {id: string; ref: string}[] = [];
  for (let number = 0; number < 24; number++) {
    const account = await apiAs(server.url, String(9_200_000_000 + number));
    booked.push(await state.register(`Ramesh Namuna ${number}`, account));
  }
  const ids = booked.map(({id}) => id);
  await state.admin('PATCH', '/test-registrations', {ids, status: 'scheduled'});
  const page = await openApp(server.url, {...phone, hasTouch: true}, mobiles.officer);
  const box = page.getByRole('searchbox');
  const expectCounts = (due: number, sampled: number, toCome: number) =>
    expect(page.getByRole('main')).toContainText(`${due} due${sampled} sampled${toCome} to come`);

  await press(page, /^Today at this centre/);
  await expectCounts(24, 0, 24);
  await expect(button(page, /^Mark sampled/).nth(4)).toBeInViewport({ratio: 1});

  await box.tap();
  for (const [turn, {ref}] of booked.slice(2, 22).entries()) {
    // Typed wherever the focus is, which a check-in must have left in the emptied box.
    await page.keyboard.type(ref.replace(/\D/g, '').slice(-4));
    const checkIn = button(page, `Mark sampled ${ref}`);
    await expect(button(page, 'Show who is to come')).toBeVisible();
    const {x, y, width, height} = (await checkIn.boundingBox())!;
    await checkIn.tap();
    await expect(button(page, `Undo ${ref}`)).toBeVisible();
    if (turn === 5) await page.touchscreen.tap(x + width / 2, y + height / 2);
    await expect(box).toHaveValue('');
    await expect(box).toBeFocused();
  }
  await expectCounts(24, 20, 4);

  await press(page, 'Undo');
  await expect(text(page, 'Undone. Ramesh Namuna 21, 30 is now: Scheduled')).toBeVisible();
  await expectCounts(24, 19, 5);

  await press(page, 'Walk-in');
  for (const [turn, name] of ['Anu', 'Manu', 'Tanu', 'Renu', 'Venu'].entries()) {
    await fill(page, {'Full name': `${name} Paidal`, 'Age in years': '40'});
    await choose(page, 'Female');
    await choose(page, 'No');
    await expect(page.getByRole('checkbox', {name: 'Sampled now'})).toBeChecked();
    await press(page, 'Submit');
    await expect(text(page, /^T-\d{3}-\d{3}-\d{3}$/)).toHaveCount(1);
    await press(page, turn < 4 ? 'Add another person' : 'Done');
  }
  await expectCounts(29, 24, 5);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Paidal|Ramesh/);

  const {items} = await state.admin('GET', '/test-registrations?status=scheduled');
  expect(items.map(({id}: any) => id)).toEqual([...ids.slice(0, 2), ...ids.slice(21)]);
  await button(page, 'Back').last().click();
  const total = page.getByRole('row', {name: /^Total/});
  await expect(total.getByRole('cell')).toHaveText(['29', '29', '24', '0']);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Download CSV'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('Total,29,29,24,0');
});
