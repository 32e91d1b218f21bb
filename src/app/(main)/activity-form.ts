export { ActivityFormScreen as default } from '@/screens/activity-form/activity-form-screen';
