import { create } from 'zustand';

/** The route of a tapped notification, held until the signed-in navigator has mounted. */
export const useOpenedMessageStore = create<{ path: string | null }>(() => ({ path: null }));
