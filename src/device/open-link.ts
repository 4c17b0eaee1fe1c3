import { openURL } from 'expo-linking';

// Asking first with `canOpenURL` would need every scheme declared. Opening rejects when no app takes the link.
export const openLink = (url: string): Promise<boolean> =>
  openURL(url).then(
    () => true,
    () => false,
  );
