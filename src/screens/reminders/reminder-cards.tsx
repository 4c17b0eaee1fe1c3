import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactNode, useSyncExternalStore } from 'react';
import { actionLabel } from '@/core/reminders/action-label';
import { t } from '@/core/text/translate';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useApp } from '../shell/app-context';
import { useNotificationState } from './use-notification-state';
import { useRespond } from './use-respond';

/** Whatever keeps reminders from arriving and, in a browser, the reminders themselves. */
export function ReminderCards(): ReactNode {
  const { store, jobs } = useApp();
  const { notifications, platform } = store.device;
  const { openSettings } = notifications;
  const { permission, shown, refresh } = useNotificationState();
  const failing = useSyncExternalStore(jobs.subscribe, jobs.failing);
  const respond = useRespond();

  async function ask(): Promise<void> {
    await notifications.requestPermission();
    await refresh();
    await jobs.trigger('launch');
  }

  return (
    <>
      {permission === 'granted' ? null : (
        <Notice
          icon={BellOff}
          title={t('reminders.offTitle')}
          message={
            permission === 'blocked' && !openSettings
              ? t('reminders.inBrowser')
              : t(`reminders.permission.${permission}`)
          }
        >
          {permission === 'unasked' ? (
            <Button kind="tinted" label={t('onboarding.allow')} onPress={ask} />
          ) : (
            openSettings && (
              <Button kind="tinted" label={t('reminders.openSettings')} onPress={() => openSettings('app')} />
            )
          )}
        </Notice>
      )}
      {failing.includes('reminders') ? (
        <Notice error icon={BellOff} title={t('reminders.failed')}>
          <Button kind="tinted" label={t('common.tryAgain')} onPress={() => jobs.trigger('launch')} />
        </Notice>
      ) : null}
      {(platform === 'web' ? shown.slice(-3) : []).map((notification) => (
        <Notice key={notification.id} icon={Bell} title={notification.title} message={notification.body}>
          {notification.actions.map((action) => (
            <Button
              key={action}
              kind="tinted"
              label={actionLabel(action)}
              onPress={() => respond({ notification, action })}
            />
          ))}
          {notification.contactIds.length > 1 ? (
            <Button
              kind="tinted"
              label={t('reminders.open')}
              onPress={() => respond({ notification, action: 'open' })}
            />
          ) : null}
          <Button kind="quiet" label={t('reminders.dismiss')} onPress={() => notifications.dismiss(notification.id)} />
        </Notice>
      ))}
    </>
  );
}
