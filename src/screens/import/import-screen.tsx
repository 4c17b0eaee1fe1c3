import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileUp from 'lucide-react-native/icons/file-up';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { readCircles } from '@/core/circles/reads';
import { type AddressBook, type AddressBookAccess, readAddressBook } from '@/core/import/address-book';
import { EXAMPLE_VCARD } from '@/core/import/example';
import type { Incoming } from '@/core/import/incoming';
import { previewImport } from '@/core/import/preview';
import { readFile } from '@/core/import/read-file';
import { readVcards } from '@/core/import/vcard';
import { Refusal } from '@/core/refusal';
import { t } from '@/core/text/translate';
import { Button } from '@/ui/button';
import { Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useStore } from '../shell/app-context';
import { ImportPreview, type Preview } from './import-preview';

export function ImportScreen(): ReactNode {
  const store = useStore();
  const { addressBook, files } = store.device;
  const [state, setState] = useState<{ reading?: true; error?: string; preview?: Preview }>({});
  const [access, setAccess] = useState<AddressBookAccess | null>(null);

  /** A file was chosen as a whole, so its people start ticked. An address book is picked from. */
  async function open(read: () => Promise<Incoming | null>, preselect = true): Promise<void> {
    setAccess(null);
    setState({ reading: true });
    try {
      const incoming = await read();
      if (!incoming) return setState({});
      const candidates = await store.read(previewImport, incoming.people);
      setState({
        preview: { candidates, problems: incoming.problems, circles: await store.read(readCircles), preselect },
      });
    } catch (error) {
      setState({ error: error instanceof Refusal ? error.message : t('importing.readFailed') });
    }
  }

  async function fromFile(): Promise<Incoming | null> {
    const file = await files.pick();
    return file && readFile(file);
  }

  const openBook = (book: AddressBook, widen = false): Promise<void> =>
    open(async () => {
      if (widen) await book.widenAccess();
      const granted = await book.requestAccess();
      setAccess(granted);
      return granted === 'blocked' ? null : readAddressBook(book);
    }, false);

  if (state.preview) {
    const notice = addressBook && access === 'limited' && (
      <Notice icon={BookUser} title={t('importing.limitedTitle')}>
        <Button kind="tinted" label={t('importing.shareMore')} onPress={() => openBook(addressBook, true)} />
      </Notice>
    );
    return <ImportPreview preview={state.preview} notice={notice} onBack={() => setState({})} />;
  }
  return (
    <Screen title={t('importing.title')}>
      {state.error ? <Notice error icon={CircleAlert} title={state.error} /> : null}
      {addressBook && access === 'blocked' ? (
        <Notice icon={BookUser} title={t('importing.blockedTitle')} message={t('importing.blockedHelp')}>
          <Button kind="tinted" label={t('reminders.openSettings')} onPress={addressBook.openSettings} />
        </Notice>
      ) : null}
      <Group>
        {addressBook ? (
          <ListRow
            role="link"
            icon={BookUser}
            title={t('importing.addressBook')}
            detail={t('importing.addressBookHelp')}
            onPress={() => openBook(addressBook)}
          />
        ) : null}
        <ListRow
          role="link"
          icon={FileUp}
          title={t('importing.file')}
          detail={t('importing.fileHelp')}
          onPress={() => open(fromFile)}
        />
        <ListRow
          role="link"
          icon={UserPlus}
          title={t('importing.byHand')}
          onPress={() => router.push('/contact/new')}
        />
        <ListRow
          role="link"
          icon={Sparkles}
          title={t('importing.example')}
          detail={t('importing.exampleHelp')}
          onPress={() => open(async () => readVcards(EXAMPLE_VCARD))}
        />
      </Group>
      {state.reading ? (
        <Text role="status" color="muted">
          {t('importing.reading')}
        </Text>
      ) : null}
    </Screen>
  );
}
