import { createContext } from 'react';

/** The height that a screen's `ScreenFooter` covers above the keyboard, or 0 if it has none. */
export const FooterHeightContext = createContext(0);

export const SetFooterHeightContext = createContext<((height: number) => void) | null>(null);
