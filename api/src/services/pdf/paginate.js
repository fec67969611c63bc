/** For each strip, the height of it and of all that must stay on its page. */
const heightsToKeep = (strips) => {
  const heights = [];
  for (let index = strips.length - 1; index >= 0; index -= 1) {
    heights[index] = strips[index].height + (strips[index].keepWithNext ? (heights[index + 1] ?? 0) : 0);
  }
  return heights;
};

/** Fills pages with strips. Each page is a list of `{ strip, top }`. */
export const paginate = (strips, pageHeight) => {
  const needed = heightsToKeep(strips);
  const pages = [];
  let top = Infinity;

  const place = (strip) => {
    pages.at(-1).push({ strip, top });
    top += strip.height;
  };

  strips.forEach((strip, index) => {
    const beginsGroup = !strips[index - 1]?.keepWithNext && needed[index] <= pageHeight;
    if (strip.startsPage || top + (beginsGroup ? needed[index] : strip.height) > pageHeight) top = Infinity;
    if (top === Infinity) {
      if (strip.isSpace) return;
      pages.push([]);
      top = 0;
      strip.repeats?.forEach(place);
    }
    place(strip);
  });
  return pages;
};
