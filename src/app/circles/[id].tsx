export { CircleScreen as default } from '@/screens/circles/circle-screen';
