export { FiltersScreen as default } from '@/screens/filters/filters-screen';
