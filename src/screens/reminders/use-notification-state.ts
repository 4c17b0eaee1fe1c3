import { useCallback, useEffect, useState } from 'react';
import type { Notification, Permission } from '@/core/reminders/notifications';
import { useStore } from '../shell/app-context';

type State = { permission: Permission; shown: Notification[] };

/** Read again on return, since the user may have been in the system's settings. */
export function useNotificationState(): State & { refresh(): Promise<void> } {
  const { notifications, lifecycle } = useStore().device;
  const [state, setState] = useState<State>({ permission: 'granted', shown: [] });
  const refresh = useCallback(
    async () => setState({ permission: await notifications.permission(), shown: await notifications.shown() }),
    [notifications],
  );
  useEffect(() => {
    void refresh();
    const stops = [lifecycle.onChange(refresh), notifications.onShown(refresh)];
    return () => {
      for (const stop of stops) stop();
    };
  }, [lifecycle, notifications, refresh]);
  return { ...state, refresh };
}
