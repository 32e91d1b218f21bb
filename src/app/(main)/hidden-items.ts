export { HiddenItemsScreen as default } from '@/screens/hidden-items/hidden-items-screen';
