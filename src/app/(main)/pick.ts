export { PickScreen as default } from '@/screens/pick/pick-screen';
