export { PackScreen as default } from '@/screens/pack/pack-screen';
