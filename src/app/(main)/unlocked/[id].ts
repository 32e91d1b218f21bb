export { PackUnlockedScreen as default } from '@/screens/pack-unlocked/pack-unlocked-screen';
