import {expect, type Page} from '@playwright/test';

import {button, signIn, topLayer} from './app';
import {mobiles} from './state';
import en from '../../client/src/locales/en.json' with {type: 'json'};
import hi from '../../client/src/locales/hi.json' with {type: 'json'};

export const catalogues = {en, hi};

type Visit = (screen: string) => Promise<void>;

/** Walks the demo through every screen and sheet, as a citizen, an officer and the administrator. */
export async function tour(page: Page, language: 'en' | 'hi', visit: Visit) {
  const t = catalogues[language];
  const press = (name: string | RegExp) =>
    topLayer(page).getByRole('button', {name}).first().click();
  const pressLast = (name: string) => button(topLayer(page), name).last().click();
  const back = () => pressLast(t.common.back);
  const close = () => pressLast(t.common.close);
  const see = async (screen: string, landmark: string | RegExp) => {
    await expect(page.getByText(landmark).filter({visible: true}).first()).toBeVisible();
    await expect(page.getByRole('progressbar').first()).not.toBeInViewport();
    await visit(screen);
  };
  const open = async (name: string | RegExp, screen: string, landmark: string | RegExp) => {
    await press(name);
    await see(screen, landmark);
  };
  const peek = async (...step: Parameters<typeof open>) => {
    await open(...step);
    await back();
  };
  const switchTo = async (mobile: string) => {
    await pressLast(t.title.Account);
    await pressLast(t.account.signOut);
    await pressLast(t.account.confirmSignOut);
    await signIn(page, mobile);
  };

  await see('sign-in', t.signIn.welcome);
  await peek(t.title.Privacy, 'privacy', t.privacy.kept.title);
  await signIn(page, '9300000000');
  await see('welcome', t.account.why);
  await pressLast(t.account.signOut);
  await see('sign-out', t.account.signOutText);
  await pressLast(t.account.confirmSignOut);
  await signIn(page, mobiles.citizen);
  await see('home', t.status.scheduled);

  await open(t.tile.register.hint, 'register', t.register.before);
  await page.getByRole('checkbox', {name: t.symptom.breathlessness}).click();
  await pressLast(t.form.submit);
  await see('register-errors', t.register.breathless);
  await open(`${t.field.centre}:`, 'centre-picker', /Riverside/);
  await close();
  await back();

  await open(t.title.MyRequests, 'my-tests', /^T-/);
  await open(t.status.scheduled, 'test-scheduled', t.timeline.next);
  await peek(t.change.cannotCome, 'change-request', t.change.wish);
  await back();
  await page.getByRole('tab', {name: t.myRequests.tab.declaration}).click();
  await peek(/D-\d/, 'declaration', t.timeline.next);
  await page.getByRole('tab', {name: t.myRequests.tab.ticket}).click();
  await peek(t.status.resolved, 'ticket', t.request.reopen);
  await back();

  await open(t.tile.dchc.hint, 'finder', /District Hospital/);
  await peek(/District Hospital/, 'facility', t.common.directions);
  await back();
  await peek(t.tile.contacts.hint, 'contacts', 'Ambulance');
  await peek(t.tile.isolation.hint, 'declare', t.field.labRef);
  await peek(t.tile.complaint.hint, 'complaint', t.ticket.textHint);
  await press(t.tile.faqs.hint);
  await peek(/\?$/, 'faqs', /\?$/);
  await open(t.tile.articles.hint, 'articles', /Get tested early/);
  await peek(/Get tested early/, 'article', /Get tested early/);
  await back();
  await open(t.title.Account, 'account', t.account.signOut);
  await open(t.title.DeleteAccount, 'delete-account', t.account.confirmDelete);
  await close();
  await back();

  await switchTo(mobiles.officer);
  await see('dashboard', t.queue.title.declaration);
  await open(t.queue.title.test, 'queue', /^T-/);
  await open(
    new RegExp(t.queue.selectAll.replace('{{total}}', '\\d+')),
    'queue-selected',
    t.transition.cancelled,
  );
  await pressLast(t.transition.scheduled);
  await see('schedule', t.plan.tableHint);
  await open(t.plan.choose, 'schedule-choices', t.plan.firstWithRoom);
  await close();
  await open(t.queue.dayList, 'day-list', t.queue.dayListHint);
  await close();
  await open(t.status.submitted, 'queue-item', t.queue.reply);
  await peek(t.correct.staff, 'correct-test', t.register.health);
  await back();
  await back();
  await peek(t.title.Week, 'week', /Riverside/);
  await open(t.tasks.changeRequested, 'change-requests', /^T-/);
  await open(t.transition.grant, 'grant', t.plan.tableHint);
  await close();
  await peek(/T-\d/, 'change-request', t.transition.decline);
  await back();
  await peek(t.tasks.untold, 'untold', t.transition.told);
  await open(t.tasks.displaced, 'displaced', t.displaced.advice.newDay);
  await open(new RegExp(t.displaced.move.replace('{{number}}', '\\d+')), 'move', t.plan.tableHint);
  await close();
  await back();
  await peek(t.queue.title.declaration, 'declaration-queue', /^D-/);
  await peek(t.queue.title.ticket, 'ticket-queue', /^Q-/);
  await open(t.title.Gate, 'gate-centre', t.gate.chooseCentre);
  await press(`${t.field.centre}:`);
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /Town Hall/})
    .click();
  await see('gate', t.gate.idle);
  await page.getByRole('searchbox').fill(mobiles.citizen.slice(-4));
  await see('gate-search', t.gate.showEnded);
  await open(t.transition.sampled, 'gate-question', t.gate.askTitle);
  await close();
  await peek(t.gate.walkIn, 'walk-in', t.walkIn.sampledNow);
  await back();
  await peek(t.walkIn.link, 'helpline', t.queue.slot);
  await pressLast(t.resource.facilities.title);
  await see('facilities', t.manage.seeWaiting);
  await open(t.manage.deactivate, 'deactivate', t.manage.keepActive);
  await close();
  await peek(t.title.Beds, 'beds', t.beds.types);
  await open(t.resource.facilities.add, 'facility-form', t.field.lat);
  await page.getByRole('textbox', {name: t.field.closesAt}).focus();
  await see('facility-calendar', t.field.closedDates);
  await back();
  await back();

  await switchTo(mobiles.admin);
  await see('admin-dashboard', t.dashboard.console);
  const lists = {
    districts: /Namunapur/,
    officers: /9000000001/,
    contacts: /Control room/,
    faqs: /\?/,
    articles: /Get tested/,
  };
  for (const [resource, row] of Object.entries(lists)) {
    await pressLast(t.resource[resource as keyof typeof lists].title);
    await see(`admin-${resource}`, row);
    await peek(row, `admin-${resource}-form`, t.common.delete);
    await back();
  }
}
