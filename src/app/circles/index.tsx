export { CirclesScreen as default } from '@/screens/circles/circles-screen';
