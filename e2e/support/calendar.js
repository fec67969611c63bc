import { randomUUID } from 'node:crypto';
import { dateIn, startOfDate } from '../../api/src/utils/zonedTime.js';
import { addDays, HOUR } from '../../common/dates.js';
import { button, input, screenOf } from './steps.js';

const ZONE = 'Europe/Berlin';

export const dateAfter = (days) => addDays(dateIn(Date.now(), ZONE), days);

/** Whole hours on the clock of the day so many days from today. They are counted from its noon, which follows any clock change. */
export const hoursOn = (days, from, to) => {
  const noon = startOfDate(dateAfter(days + 1), ZONE) - 12 * HOUR;
  return { start: noon + (from - 12) * HOUR, end: noon + (to - 12) * HOUR };
};

/** Tests share an organisation, so what is picked from its lists needs a name of its own. */
export const uniqueName = (name) => `${name} ${randomUUID().slice(0, 6)}`;

export const fillInstant = async (within, label, date, time) => {
  await input(within, `${label}, date`).fill(date);
  await input(within, `${label}, time`).fill(time);
};

/** Opens a picker and chooses. `several` is for one that stays open until Done. */
export const pick = async (page, label, names, { several } = {}) => {
  await screenOf(page)
    .getByRole('button', { name: new RegExp(`^${label}: `) })
    .click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('heading').waitFor();
  for (const name of [names].flat()) {
    if (await input(dialog, 'Search').count()) await input(dialog, 'Search').fill(name);
    await input(dialog, name).click();
  }
  if (several) await button(dialog, 'Done').click();
};

/** Goes to the week of a date, through the month grid. */
export const goToDate = async (page, date) => {
  await screenOf(page)
    .getByRole('button', { name: /Go to a date$/ })
    .click();
  const dialog = page.getByRole('dialog');
  const [wanted, current] = [date, dateAfter(0)].map((day) => day.slice(0, 7));
  if (wanted !== current) await button(dialog, wanted > current ? 'Next month' : 'Previous month').click();
  await dialog.getByRole('button', { name: new RegExp(`^\\w+ ${Number(date.slice(8))} `) }).click();
};

export const appointmentCard = (page, title) => screenOf(page).getByRole('button', { name: new RegExp(title) });
