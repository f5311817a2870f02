import { warmUpReader } from '@ama/assistant';
import type { Feature } from '../../feature';
import { deleteThread } from './chat.repository';
import { chatRoutes } from './chat.routes';
import { announce } from './thread.service';

export const chatFeature: Feature = {
  routes: chatRoutes,
  on: { announce, 'member.erased': (_deps, db, { userId }) => deleteThread(db, userId) },
  start: async () => warmUpReader(),
};
