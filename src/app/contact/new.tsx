export { ContactEditScreen as default } from '@/screens/contacts/contact-edit-screen';
