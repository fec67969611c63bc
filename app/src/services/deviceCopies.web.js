import { MINUTE } from '../../../common/dates.js';
import { listenTo } from '../utils/listenTo';
import { signInState } from './signInState';

// A browser holds its copies in memory: behind blob addresses, and in the tabs that show them.
const ADDRESS_LIFE_MS = 10 * MINUTE;

const addresses = new Set();
const tabs = new Set();

const revoke = (address) => {
  URL.revokeObjectURL(address);
  addresses.delete(address);
};

export const addressOf = (blob) => {
  const address = URL.createObjectURL(blob);
  addresses.add(address);
  setTimeout(revoke, ADDRESS_LIFE_MS, address);
  return address;
};

/** False if the browser blocks the new tab. */
export const openInTab = (blob) => {
  const tab = window.open(addressOf(blob));
  if (tab) tabs.add(tab);
  return Boolean(tab);
};

const forgetCopies = () => {
  addresses.forEach(revoke);
  tabs.forEach((tab) => tab.close());
  tabs.clear();
};

/** Closes them on locking, handing over, signing out and leaving the page. Gives a function that stops watching. */
export const watchDeviceCopies = () => {
  const stops = [signInState.subscribe(({ status }) => status !== 'active' && forgetCopies()), listenTo(window, ['pagehide'], forgetCopies)];
  return () => stops.forEach((stop) => stop());
};
