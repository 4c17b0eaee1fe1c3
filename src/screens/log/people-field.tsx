import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { readContacts } from '@/core/contacts/reads';
import { readDuePeople } from '@/core/due/up-next';
import { t } from '@/core/text/translate';
import { Chip } from '@/ui/chips';
import { Field } from '@/ui/field';
import { Column, Group, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { useRead } from '../shell/use-read';

const SHOWN = 4;

type Props = { ids: string[]; onChange(ids: string[]): void };

function Finder({ ids, onChange }: Props): ReactNode {
  const input = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const found = (useRead(readContacts, { query }, SHOWN + ids.length) ?? []).filter(({ id }) => !ids.includes(id));
  function pick(id: string): void {
    onChange([...ids, id]);
    setQuery('');
    input.current?.focus();
  }
  return (
    <>
      <Field ref={input} autoFocus hideLabel label={t('logs.findPerson')} value={query} onChangeText={setQuery} />
      {query && found.length > 0 ? (
        <Group>
          {found.slice(0, SHOWN).map(({ id, name, circleName }) => (
            <ListRow key={id} title={name} value={circleName} onPress={() => pick(id)} />
          ))}
        </Group>
      ) : null}
    </>
  );
}

/** Who the log is for. The last person cannot be taken off. */
export function PeopleField({ ids, onChange }: Props): ReactNode {
  const [finding, setFinding] = useState(false);
  const people = useRead(readDuePeople, ids.length > 1 ? ids : []) ?? [];
  return (
    <Column gap="sm">
      <Row wrap>
        {people.map(({ id, name }) => (
          <Chip
            key={id}
            icon={X}
            label={name}
            spokenLabel={t('logs.remove', { name })}
            onPress={() => ids.length > 1 && onChange(ids.filter((other) => other !== id))}
          />
        ))}
        {finding ? null : <Chip icon={Plus} label={t('logs.addPeople')} onPress={() => setFinding(true)} />}
      </Row>
      {finding ? <Finder ids={ids} onChange={onChange} /> : null}
    </Column>
  );
}
