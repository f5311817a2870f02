import type { CommunityPost, Page, Sharing } from '@ama/contract';
import { api } from '@/lib/api';

export const fetchPosts = (before?: number): Promise<Page<CommunityPost>> =>
  api.get('/community', { before });

export const fetchSharing = (): Promise<Sharing> => api.get('/community/sharing');

export const saveSharing = (sharing: Sharing): Promise<Sharing> =>
  api.put('/community/sharing', sharing);
