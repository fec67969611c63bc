import fs from 'node:fs';
import { readPdf } from '../api/test/support/pdf.js';
import { addDays, DAY, formatDate } from '../common/dates.js';
import { dateIn } from '../api/src/utils/zonedTime.js';
import { accessibilityProblems, button, expect, heading, input, openTab, screenOf, test } from './support/fixtures.js';
import { caseWithGoals, number, tab } from './support/goals.js';

const day = (offset) => addDays(dateIn(Date.now(), 'Europe/Berlin'), offset);
const checkbox = (page, name) => screenOf(page).getByRole('checkbox', { name });

test('a worker goes from a new goal to a filed review report', async ({ org, device }) => {
  const { worker, theCase } = await caseWithGoals(org);
  const page = await device(worker, `/cases/${theCase.id}/goals`);
  const shown = (text) => expect(screenOf(page).getByText(text).first()).toBeVisible();

  await button(page, 'New goal').click();
  await input(page, 'Title').fill('Go to school');
  await input(page, 'Indicator').fill('At most one missed day a month.');
  await input(page, 'What 0 looks like').fill('I stay in bed');
  await button(page, 'Save').click();
  await screenOf(page)
    .getByRole('link', { name: /^Go to school/ })
    .click();

  await input(page, 'New action').click();
  await input(page, 'Due date').fill(day(-1));
  await input(page, 'New action').pressSequentially('Ask for a bus pass\nCall the teacher\n');
  await expect(checkbox(page, 'Call the teacher')).toContainText('Overdue');
  await expect(checkbox(page, 'Ask for a bus pass')).toContainText('Anna Keller');

  await number(page, 0).click();
  await input(page, 'Date').fill(day(1));
  await button(page, 'Save rating').click();
  await shown('Date must not be in the future.');
  expect(await accessibilityProblems(page)).toEqual([]);
  await input(page, 'Date').fill(day(-20));
  await button(page, 'Save rating').click();
  await shown('Latest: 0');
  await number(page, 9).click();
  await button(page, 'Save rating').click();
  await shown('Latest: 9');
  await tab(page, 'Ratings').click();
  await button(page, 'Withdraw').first().click();
  await button(page.getByRole('dialog'), 'Withdraw').click();
  await shown('Withdrawn');
  await button(page, 'Back').click();

  await tab(page, 'Documentation').click();
  await button(page, 'New entry').click();
  await page.keyboard.insertText('Four days at school this week.');
  await screenOf(page)
    .getByRole('button', { name: /^Goals/ })
    .click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Go to school' }).click();
  await number(page, 6).click();
  await button(page, 'Done').click();
  await button(page, 'Save as final').click();
  await page.getByRole('dialog').getByRole('button').last().click();
  await shown('Goal: Go to school');
  const [goal] = await worker.get(`/goals?caseId=${theCase.id}`);
  await worker.post('/entries', {
    caseId: theCase.id,
    type: 'daily',
    text: 'Among ourselves.',
    goalIds: [goal.id],
    notForClient: true,
    state: 'final',
  });

  await tab(page, 'Goals').click();
  await button(page, 'Review report').click();
  await button(page, 'New review report').click();
  await expect(input(page, 'From')).toHaveValue(formatDate(day(-20)));
  await expect(checkbox(page, 'Anna Keller')).toHaveText([/Four days at school/]);
  await checkbox(page, 'Anna Keller').click();
  await input(page, "Worker's assessment").fill('Attendance is rising.');
  await button(page, 'Close').click();
  await screenOf(page)
    .getByRole('button', { name: /Draft$/ })
    .click();
  await expect(input(page, "Worker's assessment")).toHaveValue('Attendance is rising.');
  await input(page, "Client's view").fill('Mondays are still hard.');
  await input(page, 'Next review').fill(day(14));
  expect(await accessibilityProblems(page)).toEqual([]);
  await button(page, 'Finish report').click();
  await button(page, 'Finish').click();

  const download = page.waitForEvent('download');
  await screenOf(page)
    .getByRole('button', { name: /Finished/ })
    .click();
  const { text } = readPdf(fs.readFileSync(await (await download).path()));
  expect(text).toMatch(
    /Go to school.*Staff 0 on .* 6 on .* \+6.*Ask for a bus pass.*Four days at school.*Attendance is rising.*Mondays are still hard/
  );
  expect(text).not.toMatch(/Among ourselves|draft/);

  await openTab(page, 'Home');
  await shown('Review for Mila Brandt');
  await checkbox(page, 'Ask for a bus pass').click();
  await expect(checkbox(page, 'Ask for a bus pass')).toContainText('Done today, ticked off by Anna Keller');
});

test('goals are put in order, reached with a note and reopened, and a colleague sees it live', async ({ org, device }) => {
  const { worker, theCase, goals } = await caseWithGoals(org, 'First', 'Second');
  await worker.patch(`/goals/${goals[0].id}`, { version: 1, targetDate: day(-1) });
  await worker.post('/ratings', { goalId: goals[1].id, value: 4, at: Date.now() - 40 * DAY });
  const reader = await org.addWorker({ role: 'Read-only' });
  await org.admin.put(`/cases/${theCase.id}/members/${reader.id}`);
  const [page, colleague] = await Promise.all([worker, reader].map((person) => device(person, `/cases/${theCase.id}/goals`)));
  const rows = screenOf(colleague).getByRole('link', { name: /^(First|Second)/ });
  await expect(rows).toHaveText([/First.*Past its target date/, /Second.*Not rated for \d\d days/]);
  await expect(colleague.getByRole('button', { name: /^(New goal|Rate|Put in order)/ })).toHaveCount(0);

  await button(page, 'Put in order').click();
  await button(page, 'Move “Second” up').click();
  await button(page, 'Save').click();
  await expect(rows).toHaveText([/Second/, /First/]);

  await screenOf(page)
    .getByRole('link', { name: /^Second/ })
    .click();
  await expect(heading(page, 'Second')).toBeVisible();
  await button(page, 'Mark as reached').click();
  const dialog = page.getByRole('dialog');
  await button(dialog, 'Mark as reached').click();
  await expect(dialog.getByText('Note on the outcome is required.')).toBeVisible();
  await input(dialog, 'Note on the outcome').fill('Six in a row.');
  await button(dialog, 'Mark as reached').click();
  await expect(rows).toHaveText([/First/, /Second.*Reached/]);

  await button(page, 'Reopen goal').click();
  await tab(page, 'History').click();
  await expect(screenOf(page).getByText('Reached → Active · Anna Keller')).toBeVisible();
});

test("a report's words survive a refused date and a second device", async ({ org, device }) => {
  const { worker, theCase } = await caseWithGoals(org, 'First');
  const draft = await worker.post('/reviews', { caseId: theCase.id, assessment: 'Begun.' });
  const page = await device(worker, `/review-form/${theCase.id}/${draft.id}`);
  await input(page, "Worker's assessment").fill('Begun. Written here.');
  await input(page, 'Until').fill(day(1));
  await worker.patch(`/reviews/${draft.id}`, { version: 1, assessment: 'Begun. Written there.', clientView: 'From there.' });
  await button(page, 'Preview PDF').click();

  await expect(screenOf(page).getByText('The period must not end in the future.')).toBeVisible();
  const both = { assessment: 'Begun. Written there.\n\nWritten here.', clientView: 'From there.' };
  expect(await worker.get(`/reviews/${draft.id}`)).toMatchObject(both);
  await expect(input(page, "Worker's assessment")).toHaveValue(both.assessment);
  await expect(input(page, "Client's view")).toHaveValue(both.clientView);
});

test('a role that sees one field of each record gets working screens with nothing else on them', async ({ org, device }) => {
  const { worker, theCase, goals } = await caseWithGoals(org, 'First');
  await worker.post('/actions', { goalId: goals[0].id, text: 'Call the school', dueDate: day(-1), responsible: 'staff' });
  await worker.post('/ratings', { goalId: goals[0].id, value: 7, note: 'Going well.' });
  const hidden = { 'goal.*': 'none', 'action.*': 'none', 'rating.*': 'none', 'review.*': 'none' };
  const reader = await org.addWorker({ rights: { ...hidden, 'goal.title': 'read', 'action.text': 'read', 'rating.note': 'read' } });
  await org.admin.put(`/cases/${theCase.id}/members/${reader.id}`);
  const page = await device(reader, `/cases/${theCase.id}/goals`);
  const showsOnly = async (text) => {
    await expect(screenOf(page).getByText(text)).toBeVisible();
    expect(await screenOf(page).innerText()).not.toMatch(/Four in a row|Target|Overdue|Anna|Unassigned|\b7\b|Review|undefined|null|NaN/);
  };

  await showsOnly('Call the school');
  await screenOf(page).getByRole('link', { name: 'First' }).click();
  await expect(heading(page, 'First')).toBeVisible();
  await showsOnly('Call the school');
  await tab(page, 'Ratings').click();
  await showsOnly('Going well.');
});

test('an agreement whose answer is lost is stored once, and can be given to someone else and deleted', async ({ org, device }) => {
  const { worker, theCase } = await caseWithGoals(org);
  const page = await device(worker, `/agreements/${theCase.id}`);
  await page.route('**/api/actions', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await input(page, 'New agreement').fill('No phone at dinner');
  await button(page, 'Add').click();
  await expect(checkbox(page, 'No phone at dinner')).toBeVisible();
  await expect(input(page, 'New agreement')).toHaveValue('No phone at dinner');
  await input(page, 'New agreement').fill('No phone at meals');
  await button(page, 'Add').click();

  await button(page, 'Edit “No phone at meals”').click();
  await button(page.getByRole('dialog'), 'Responsible: Me').click();
  await page.getByRole('radio', { name: 'Someone else' }).click();
  await input(page, 'Name of the person').fill('Sabine Brandt');
  await button(page, 'Save').click();
  await expect(screenOf(page).getByRole('checkbox')).toHaveText([/No phone at mealsSabine Brandt/]);

  await button(page, 'Edit “No phone at meals”').click();
  await button(page, 'Delete action').click();
  await button(page, 'Delete').click();
  await expect(screenOf(page).getByText(/^Nothing is open/)).toBeVisible();
});
