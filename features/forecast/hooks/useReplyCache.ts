import { createContext, use } from 'react';
import type { ReplyCache } from '../api/replyCache';

export const ReplyCacheContext = createContext<ReplyCache | null>(null);

export function useReplyCache(): ReplyCache {
  const cache = use(ReplyCacheContext);
  if (!cache) throw new Error('useReplyCache must be called inside ReplyCacheContext');
  return cache;
}
