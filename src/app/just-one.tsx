export { JustOneScreen as default } from '@/screens/up-next/just-one-screen';
