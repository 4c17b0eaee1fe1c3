import { keepPreviousData, QueryClient, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Read } from '@/core/context';
import { useStore } from './app-context';

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Number.POSITIVE_INFINITY,
        gcTime: 60_000,
        throwOnError: true,
      },
    },
  });

// A minified build has no function names to key by.
const readIds = new WeakMap<object, number>();
let lastReadId = 0;

/**
 * The read's result, kept fresh while the screen is in front. It is undefined only at first: when the arguments
 * change, the old result stays until the new one is there. `read` is a module-level function that never returns undefined.
 */
export function useRead<Args extends unknown[], T>(read: Read<Args, T>, ...args: Args): T | undefined {
  const store = useStore();
  if (!readIds.has(read)) readIds.set(read, ++lastReadId);
  return useQuery({
    queryKey: [readIds.get(read), ...args],
    queryFn: () => store.read(read, ...args),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  }).data;
}
