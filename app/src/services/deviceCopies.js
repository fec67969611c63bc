export const watchDeviceCopies = () => () => {};
