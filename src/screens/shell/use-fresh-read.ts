import { useEffect, useState } from 'react';
import type { Read } from '@/core/context';
import { useStore } from './app-context';

/** Reads once, past the cache, for a form to start from: a stale start would be saved over newer data. */
export function useFreshRead<Args extends unknown[], T>(read: Read<Args, T>, ...args: Args): T | undefined {
  const store = useStore();
  const [pending] = useState(() => store.read(read, ...args));
  const [state, setState] = useState<{ value: T } | { error: unknown }>();
  useEffect(
    () =>
      void pending.then(
        (value) => setState({ value }),
        (error: unknown) => setState({ error }),
      ),
    [pending],
  );
  if (state && 'error' in state) throw state.error;
  return state?.value;
}
