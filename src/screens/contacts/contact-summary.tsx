import Cake from 'lucide-react-native/icons/cake';
import Moon from 'lucide-react-native/icons/moon';
import { type ReactNode, useState } from 'react';
import type { Contact } from '@/core/contacts/contact';
import { callLinks, chatLinks, emailLinks } from '@/core/contacts/reach';
import type { Person } from '@/core/contacts/reads';
import { describeInterval, effectiveInterval } from '@/core/due/interval';
import { dueLabel, isSnoozed } from '@/core/due/label';
import { unsnooze } from '@/core/due/postpone';
import { nextOccurrence } from '@/core/events/event';
import { describeYears, eventName } from '@/core/events/label';
import { formatDay, formatPartialDate, joinFacts } from '@/core/text/format';
import { t } from '@/core/text/translate';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Column, Group, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { REACH_ICONS, ReachButtons, useReachOut } from '../reach/reach-buttons';
import { SnoozeSheet } from '../reach/snooze-sheet';
import { useStore } from '../shell/app-context';
import { useWrite } from '../shell/use-write';

function Ways({ contact }: { contact: Contact }): ReactNode {
  const reach = useReachOut();
  const ways = [
    ...contact.phones.map((title, index) => ({ title, icon: REACH_ICONS.call, links: callLinks(contact, index) })),
    ...contact.emails.map((title, index) => ({ title, icon: REACH_ICONS.email, links: emailLinks(contact, index) })),
    ...contact.messagingHandles.map((handle) => ({
      title: joinFacts(t(`contacts.apps.${handle.app}`), handle.handle),
      icon: REACH_ICONS.message,
      links: chatLinks(contact, handle),
    })),
  ];
  if (ways.length === 0) return null;
  return (
    <Group title={t('contacts.reach')}>
      {ways.map(({ title, icon, links }) => (
        <ListRow key={title} title={title} icon={icon} onPress={() => reach(contact.id, links)} />
      ))}
    </Group>
  );
}

export function ContactSummary({ person: { contact, circle, events } }: { person: Person }): ReactNode {
  const write = useWrite();
  const moment = useStore().moment();
  const [snoozing, setSnoozing] = useState(false);
  const active = contact.mode === 'keepInTouch';
  const snoozed = isSnoozed(contact, moment.today);
  const about = [joinFacts(contact.role, contact.company), contact.howWeMet, joinFacts(...contact.tags), contact.notes]
    .filter(Boolean)
    .join('\n\n');
  return (
    <>
      <Row gap="lg">
        <Avatar name={contact.name} color={circle.color} size={64} />
        <Column grow gap={0}>
          <Text variant="strong">{active ? dueLabel(contact, moment) : t(`contacts.modes.${contact.mode}`)}</Text>
          <Text variant="detail" color="muted">
            {joinFacts(circle.name, active && describeInterval(effectiveInterval({ ...circle, ...contact })))}
          </Text>
          {active ? (
            <Text variant="detail" color="muted">
              {t('contacts.nextDue', { date: formatDay(contact.nextDueAt, moment.today) })}
            </Text>
          ) : null}
        </Column>
      </Row>
      <Row wrap>
        <ReachButtons all person={contact} />
        {active ? (
          <Button
            shape="tile"
            kind="tinted"
            icon={Moon}
            label={t(snoozed ? 'contacts.unsnooze' : 'upNext.actions.snooze')}
            onPress={() => (snoozed ? write(unsnooze, contact.id) : setSnoozing(true))}
          />
        ) : null}
      </Row>
      {events.length > 0 ? (
        <Group title={t('events.title')}>
          {events.map((event) => {
            const on = nextOccurrence(event, moment.today);
            return (
              <ListRow
                key={event.id}
                icon={Cake}
                title={eventName(event)}
                detail={joinFacts(
                  formatPartialDate(event),
                  on && contact.mode !== 'archived' && describeYears({ event, on }),
                )}
              />
            );
          })}
        </Group>
      ) : null}
      <Ways contact={contact} />
      {about ? (
        <Group padded title={t('contacts.about')}>
          <Text selectable>{about}</Text>
        </Group>
      ) : null}
      {snoozing ? <SnoozeSheet person={contact} onClose={() => setSnoozing(false)} /> : null}
    </>
  );
}
