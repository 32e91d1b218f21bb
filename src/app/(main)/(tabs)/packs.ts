export { PacksScreen as default } from '@/screens/packs/packs-screen';
