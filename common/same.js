const isObject = (value) => typeof value === 'object' && value !== null;

/** Deep equality of JSON values, in which a missing value equals null. */
export const same = (a, b) => {
  if (!isObject(a) || !isObject(b)) return (a ?? null) === (b ?? null);
  if (Array.isArray(a) && a.length !== b.length) return false;
  return Object.keys({ ...a, ...b }).every((key) => same(a[key], b[key]));
};

/** The values of `next` that differ from those in `base`. */
export const changesFrom = (base, next) => Object.fromEntries(Object.entries(next).filter(([key, value]) => !same(base[key], value)));
