export { PrivacyScreen as default } from '@/screens/about/legal-screens';
