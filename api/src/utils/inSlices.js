import { setImmediate as letRequestsIn } from 'node:timers/promises';

/** Works through a long list a slice at a time, and lets waiting requests in between. */
export const inSlices = async (items, size, work) => {
  for (let first = 0; first < items.length; first += size) {
    await work(items.slice(first, first + size));
    await letRequestsIn();
  }
};
