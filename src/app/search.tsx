export { SearchScreen as default } from '@/screens/contacts/contacts-screen';
