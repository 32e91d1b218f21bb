export { TermsScreen as default } from '@/screens/about/legal-screens';
