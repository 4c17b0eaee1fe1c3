export { TabBar as default } from '@/screens/shell/tab-bar';
