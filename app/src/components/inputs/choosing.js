export const isChosen = (value, candidate, multiple) => (multiple ? (value ?? []).includes(candidate) : value === candidate);

export const toggled = (list, item) => (list?.includes(item) ? list.filter((other) => other !== item) : [...(list ?? []), item]);

/** A field's `choices`, or records with names, as a control's options. */
export const optionsOf = (source) =>
  Array.isArray(source)
    ? source.map(({ id, name }) => ({ value: id, label: name }))
    : Object.entries(source ?? {}).map(([value, label]) => ({ value, label }));
