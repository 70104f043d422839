export { useMessageList } from '../queries/messages';
