export { ContactDetailScreen as default } from '@/screens/contacts/contact-detail-screen';
