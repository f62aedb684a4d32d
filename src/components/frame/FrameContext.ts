import { createContext, type ReactNode } from 'react';

/** What every screen shows besides its own content. The root layout supplies it. */
export interface Frame {
  banner: ReactNode;
  status: ReactNode;
  /** A critical alert is unacknowledged. */
  alarmed: boolean;
  signedIn: boolean;
}

export const FrameContext = createContext<Frame>({
  banner: null,
  status: null,
  alarmed: false,
  signedIn: false,
});

/** True above a tab bar, which then keeps clear of the home bar in the screen's place. */
export const TabBarContext = createContext(false);

/** Scrolls the screen back to its top, for content that is replaced as a whole, such as a wizard's step. */
export const ScrollToTopContext = createContext(() => {});
