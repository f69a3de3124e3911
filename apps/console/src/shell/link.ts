import { create } from 'zustand';

/** `polling` has lost the socket but still gets answers; `cutOff` hears nothing at all. */
export type LinkState = 'live' | 'polling' | 'cutOff';

export const useLinkState = create<LinkState>(() => 'live');
