import { listenTo } from '../utils/listenTo';

const tabs = new BroadcastChannel('lock');

export const watchShell = ({ onActivity, onLockRequest, hasUnsaved }) => {
  const stops = [
    listenTo(window, ['keydown', 'pointerdown', 'wheel', 'input'], onActivity),
    listenTo(tabs, ['message'], onLockRequest),
    listenTo(window, ['beforeunload'], (event) => hasUnsaved() && event.preventDefault()),
  ];
  return () => stops.forEach((stop) => stop());
};

export const lockOtherTabs = () => tabs.postMessage('lock');

/** So that the next person does not start on the last one's screen. */
export const forgetAddress = () => window.history.replaceState(null, '', '/');

export const setupCodeFromLink = () => decodeURIComponent(window.location.hash.slice(1));
