import { createContext, useContext, useSyncExternalStore } from 'react';
import type { App } from '@/core/app';
import type { Cell } from '@/core/cell';
import type { Settings } from '@/core/settings/settings';
import type { Store } from '@/core/store';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error('Screens need an open app above them');
  return app;
}

export const useStore = (): Store => useApp().store;

export function useSettings(): Settings {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, store.settings);
}

export function useCell<T>(cell: Cell<T>): T {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => store.cell(cell));
}
