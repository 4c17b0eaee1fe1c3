import { router } from 'expo-router';
import { useCallback } from 'react';
import type { Response } from '@/core/reminders/notifications';
import { respond } from '@/core/reminders/respond';
import { useStore } from '../shell/app-context';
import { showFailure } from '../shell/use-write';

export function useRespond(): (response: Response) => Promise<void> {
  const store = useStore();
  return useCallback(
    async (response) => {
      const route = await respond(store, response).catch(showFailure);
      if (route?.startsWith('/?')) router.navigate(route);
      else if (route && route !== '/') router.push(route);
    },
    [store],
  );
}
