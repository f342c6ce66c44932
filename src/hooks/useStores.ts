import { createContext, useContext } from 'react';
import { useStore, type ExtractState } from 'zustand';

import type { Stores } from '../stores/createStores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

/** Subscribes to the part of one store that `selector` returns. */
export function useAppStore<Name extends keyof Stores, Selection>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Selection,
): Selection {
  return useStore(useStores()[name], selector);
}
