export { CompletionScreen as default } from '@/screens/completion/completion-screen';
