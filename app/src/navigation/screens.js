import account from '../scenes/Account/screens';
import admin from '../scenes/Admin/screens';
import backups from '../scenes/Backups/screens';
import calendar from '../scenes/Calendar/screens';
import cases from '../scenes/Cases/screens';
import contacts from '../scenes/Contacts/screens';
import entries from '../scenes/Entries/screens';
import files from '../scenes/Files/screens';
import goals from '../scenes/Goals/screens';
import handover from '../scenes/Handover/screens';
import home from '../scenes/Home/screens';
import log from '../scenes/Log/screens';
import procedures from '../scenes/Procedures/screens';
import register from '../scenes/Register/screens';
import reports from '../scenes/Reports/screens';
import resources from '../scenes/Resources/screens';
import time from '../scenes/Time/screens';
import together from '../scenes/Together/screens';

/**
 * Every screen, by name. Each has:
 *   component, path  its address in a browser, which keeps addresses: parameters hold ids and dates, never names or text
 *   tab              the tab that it opens in from an address; otherwise any screen opens on top of the current one
 *   fullScreen       hides the bottom tabs, as editors do
 *   admin            `{ label, hint, icon, right, order, Badge }` lists it under Admin, for those with the right
 */
export const screens = {
  ...account,
  ...admin,
  ...backups,
  ...calendar,
  ...cases,
  ...contacts,
  ...entries,
  ...files,
  ...goals,
  ...handover,
  ...home,
  ...log,
  ...procedures,
  ...register,
  ...reports,
  ...resources,
  ...time,
  ...together,
};
