import { useEffect } from 'react';
import { useStore } from '../shell/app-context';
import { useRespond } from './use-respond';

/** Acts on taps on notifications, including the one that started the app. */
export function ReminderHost(): null {
  const { notifications } = useStore().device;
  const respond = useRespond();
  useEffect(() => notifications.onResponse(respond), [notifications, respond]);
  return null;
}
