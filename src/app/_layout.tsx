export { Root as default } from '@/screens/shell/root';

// A link from outside opens on top of the tabs, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
