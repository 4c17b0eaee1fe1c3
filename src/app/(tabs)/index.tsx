export { UpNextScreen as default } from '@/screens/up-next/up-next-screen';
