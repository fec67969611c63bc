// What the page around the app does in a browser. A phone has no other tabs, address bar or closing window.
export const watchShell = () => () => {};

export const lockOtherTabs = () => {};

export const forgetAddress = () => {};

export const setupCodeFromLink = () => '';
