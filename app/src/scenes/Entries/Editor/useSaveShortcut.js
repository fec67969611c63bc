// React Native reports no modifier keys; see the web twin.
export const useSaveShortcut = () => {};
