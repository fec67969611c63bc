import fs from 'node:fs';
import { readPdf } from '../api/test/support/pdf.js';
import { handOver, prepareVisit, SIGNATURE, writeTogether } from '../api/test/support/together.js';
import { accessibilityProblems, button, expect, heading, input, screenOf, test } from './support/fixtures.js';
import { lockAndHandOver, signOnPad, takeDeviceBack } from './support/together.js';

const SECRET = 'Zanzibar7731';
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

const sticksOut = () =>
  [...document.querySelectorAll('main :is(div, input, textarea, button)')].filter(
    (element) => element.getBoundingClientRect().right > window.innerWidth + 1
  ).length;

for (const [name, viewport, enlargements, response] of [
  ['a phone, with the text at 200%', { width: 390, height: 844 }, 2, 'No, I see it differently'],
  ['a tablet turned sideways', { width: 1180, height: 820 }, 0, 'Yes, that is right'],
]) {
  test(`a whole visit by touch on ${name}`, async ({ org, device }) => {
    const { anna, caseId, goalId, entryId } = await prepareVisit(org, SECRET);
    await anna.delete(`/entries/${entryId}`);
    await writeTogether(org, anna, caseId, { clientRatings: [{ goalId, value: 4 }], agreements: [{ text: 'Pack the bag', responsible: 'client' }] });
    const page = await device(anna, `/cases/${caseId}`, { viewport, hasTouch: true });

    const checkPage = async (title) => {
      await expect(heading(page, title)).toBeVisible();
      expect(await accessibilityProblems(page)).toEqual([]);
      expect(await page.evaluate(sticksOut)).toBe(0);
      expect(await page.content()).not.toMatch(new RegExp(`${SECRET}|Brandt`));
    };

    await button(page, 'Write together').tap();
    await expect(page.getByText('If this browser has saved your password')).toBeVisible();
    await expect(page.getByRole('checkbox', { name: 'Pack the bag' })).toBeChecked();
    await expect(page.getByRole('checkbox', { name: SECRET })).not.toBeChecked();
    await input(page, 'Name to use').fill('Mimi');
    expect(await accessibilityProblems(page)).toEqual([]);
    await button(page, 'Lock and hand over').tap();

    for (let tap = 0; tap < enlargements; tap += 1) await button(page, 'Make the text larger').tap();
    await input(page, 'What we write together').fill('Mimi went to school on four of five days.');
    await expect(input(page, 'In your own words')).toHaveCSS('font-size', enlargements ? '38px' : '19px');
    await button(page, 'It was hard when…').tap();
    await page.keyboard.type('Monday came.');
    await button(page, 'Someone else wants to say something').tap();
    await input(page, 'Who is speaking?').fill('Sabine');
    await input(page, 'What they say').fill('Mornings are calmer.');
    await checkPage('What happened?');
    await button(page, 'Next').tap();

    await expect(heading(page, 'How is it going, Mimi?')).toBeFocused();
    await expect(page.getByText('10 I go every day')).toBeVisible();
    await expect(button(page, 'See my line so far')).toBeHidden();
    await radio(page, '0').tap();
    await input(page, 'Do you want to say why?').fill('I overslept.');
    await button(page, 'See my line so far').tap();
    await expect(page.getByRole('img', { name: /^[^,]+: 4, Today: 0$/ })).toBeVisible();
    await checkPage('How is it going, Mimi?');
    await button(page, 'Next').tap();

    await page.getByRole('checkbox', { name: 'Pack the bag' }).tap();
    await input(page, 'What is the next step?').fill('Set two alarms');
    await radio(page, 'Mimi').tap();
    await radio(page, 'Another day').tap();
    await input(page, 'The day').fill('2031-03-01');
    await checkPage('What we agree');
    await button(page, 'Next').tap();

    const written = [
      'four of five days',
      'It was hard when Monday came.',
      'Sabine said',
      'school: 0 out of 10',
      'I overslept.',
      'Pack the bag',
      'By 1 Mar 2031',
    ];
    for (const words of written) await expect(screenOf(page)).toContainText(words);
    await button(page, 'Done').tap();
    await expect(page.getByText('Pick an answer.')).toBeInViewport();
    await radio(page, response).tap();
    await input(page, 'Do you want to add something?').fill('Ask my teacher.');
    await signOnPad(page, { points: [[0.5, 0.5]] });
    await expect(page.getByText('A dot is not a signature yet.')).toBeVisible();
    await signOnPad(page);
    await expect(page.getByText('A dot is not a signature yet.')).toBeHidden();
    await checkPage('Is this right?');
    await button(page, 'Done').tap();

    await expect(page.getByText('Please hand the device back.')).toBeVisible();
    await checkPage('Thank you, Mimi');
    await takeDeviceBack(page, anna);
    await button(page, 'Save as final').tap();

    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Copy for Mimi').tap()]);
    const copy = readPdf(fs.readFileSync(await download.path()));
    expect(copy.pages).toHaveLength(1);
    for (const words of [...written, response]) expect(copy.text).toContain(words);
    await expect(button(page, 'Add my view')).toBeVisible();

    await button(page, 'Back to the file').tap();
    await expect(screenOf(page).getByText(enlargements ? 'Disagreed' : 'Agreed', { exact: true })).toBeVisible();
    await expect(screenOf(page).getByRole('img', { name: 'Signature' })).toBeVisible();
    await expect(screenOf(page).getByText('Mimi said').locator('..')).toHaveCSS('background-color', 'rgb(255, 246, 229)');

    expect((await anna.get(`/ratings?goalId=${goalId}`)).at(-1)).toMatchObject({ value: 0, perspective: 'client' });
    const agreed = (await anna.get(`/actions?caseId=${caseId}`)).filter(({ agreedTogether }) => agreedTogether);
    expect(Object.fromEntries(agreed.map(({ text, done }) => [text, done]))).toEqual({ 'Pack the bag': true, 'Set two alarms': false });
  });
}

test('losing the network at the last step loses nothing, not even an answer that is then changed', async ({ org, device }) => {
  const { anna, entryId, stored } = await prepareVisit(org);
  const page = await device(anna, `/together?entryId=${entryId}`);
  await lockAndHandOver(page);
  for (const skip of ['Skip this step', 'Skip this goal', 'Skip this step']) await button(page, skip).tap();

  await page.context().setOffline(true);
  await radio(page, 'No, I see it differently').tap();
  await signOnPad(page, { tool: 'pen' });
  await expect(page.getByRole('status')).toContainText('Offline — changes cannot be saved. Nothing is lost');

  await button(page, 'Back').tap();
  await expect(page.getByText('If anything is changed, we ask you again.')).toBeVisible();
  await button(page, 'Change').tap();
  await input(page, 'What is the next step?').fill('Ask the school');
  await button(page, 'Next').tap();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(page.getByRole('img', { name: 'Signature pad, empty' })).toBeVisible();
  await radio(page, 'Partly').tap();
  await signOnPad(page, { tool: 'mouse' });
  await button(page, 'Done').tap();
  await expect(page.getByText('What you wrote stays here until it is saved.')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('Everything is saved.')).toBeVisible();
  const signature = [expect.any(Array)];
  expect(await stored()).toMatchObject({
    agreements: [{ text: 'Ask the school' }],
    clientResponse: 'partly',
    signature,
    earlierAnswers: [{ clientResponse: 'disagreed', signature, agreements: null }],
  });
});

test('the worker is told before an edit voids the answer, and the file keeps it with its text', async ({ org, device }) => {
  const { anna, entryId, stored } = await prepareVisit(org);
  await (await handOver(org, anna, { entryId })).write({ clientResponse: 'disagreed', signature: SIGNATURE });
  const page = await device(anna, `/write?entryId=${entryId}`);

  await expect(input(page, 'Text')).not.toBeEditable();
  await button(page, 'Change').tap();
  await expect(page.getByRole('dialog')).toContainText('no longer count');
  await button(page.getByRole('dialog'), 'Change the text').tap();
  await input(page, 'Text').fill('Mila missed school.');
  await button(page, 'Write together').tap();

  await expect(heading(page, 'Write together')).toBeVisible();
  await expect(screenOf(page).getByText('Mila missed school.')).toBeVisible();
  expect(await stored()).toMatchObject({ clientResponse: null, earlierAnswers: [{ clientResponse: 'disagreed', text: 'Mila went to school.' }] });
});
