import { directoryRoutes } from './directory';
import type { Send } from './request';
import { mediaRoutes } from './media';
import { messageRoutes } from './messages';

export const staffApi = (send: Send) => ({
  directory: directoryRoutes(send),
  media: mediaRoutes(send),
  messages: messageRoutes(send),
});

export type StaffApi = ReturnType<typeof staffApi>;
