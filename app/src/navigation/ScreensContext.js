import { createContext } from 'react';

/** The table of screens, for the screens that list others and so cannot import it. */
export const ScreensContext = createContext({});
