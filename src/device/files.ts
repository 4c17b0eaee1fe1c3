import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '@/core/device';

export const files: Files = {
  async pick() {
    const [picked] = (await getDocumentAsync()).assets ?? [];
    if (!picked) return null;
    const file = new File(picked.uri);
    return { name: picked.name, size: picked.size ?? file.size, bytes: () => file.bytes() };
  },
  async share({ name, mimeType, text }) {
    const folder = new Directory(Paths.cache, 'outgoing');
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
