import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const AppStoreContext = createContext(null);

/** Selects from `{settings, favourites, history, attempts, missedElements, toast, actionToast}`. */
export function useAppStore(selector) {
  return useStore(use(AppStoreContext), selector);
}

/** Returns the store's actions, which keep their identity across renders. */
export function useActions() {
  return use(AppStoreContext).getState().actions;
}
