export type { LoadedPages, ServerList } from '../queries/messages';
