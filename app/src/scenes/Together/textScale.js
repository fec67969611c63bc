import { createContext, use } from 'react';

export const textScales = [1, 1.5, 2];

/** The text size that the client chose, as `{ scale, setScale }`. */
export const TextScale = createContext({ scale: 1 });

/** `most` holds back what must leave room for the page, such as the buttons that stay in view. */
export const useTextScale = (most = Infinity) => Math.min(use(TextScale).scale, most);

/** The style for large type, with a limit on how much the phone's own text size adds to it. */
export const largeType = (size, scale) => ({
  style: { fontSize: size * scale, lineHeight: Math.round(size * scale * (size > 24 ? 1.2 : 1.38)) },
  maxFontSizeMultiplier: 2.5 / scale,
});
