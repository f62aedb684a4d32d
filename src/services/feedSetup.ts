import { MINUTE_MS } from '@domain/dates';
import type {
  FeedSettings,
  FeedView,
  LogAddress,
  LogPreview,
  StoreItem,
  StoreLog,
  StoreLogin,
  StoreSummary,
} from '@domain/protocol/feeds';
import { api } from './api';

/** Longer than the server waits for a store, so that its account of the failure is the one shown. */
const STORE_TIMEOUT = { timeout: 2 * MINUTE_MS };

/** What the server can ask a store on a member's behalf. */
interface StoreQuestions {
  test: [StoreLogin, StoreSummary];
  wellbores: [StoreLogin & Pick<LogAddress, 'wellUid'>, StoreItem[]];
  logs: [StoreLogin & Omit<LogAddress, 'logUid'>, StoreLog[]];
  preview: [StoreLogin & LogAddress, LogPreview];
}

function pathOf(wellId: string): string {
  return `/api/wells/${wellId}/feed`;
}

export async function askStore<Q extends keyof StoreQuestions>(
  wellId: string,
  question: Q,
  body: StoreQuestions[Q][0],
): Promise<StoreQuestions[Q][1]> {
  return (await api.post<StoreQuestions[Q][1]>(`${pathOf(wellId)}/${question}`, body, STORE_TIMEOUT)).data;
}

export async function fetchFeed(wellId: string): Promise<FeedView | null> {
  return (await api.get<{ feed: FeedView | null }>(pathOf(wellId))).data.feed;
}

export async function saveFeed(wellId: string, settings: FeedSettings): Promise<FeedView> {
  return (await api.put<{ feed: FeedView }>(pathOf(wellId), settings, STORE_TIMEOUT)).data.feed;
}

export async function removeFeed(wellId: string): Promise<void> {
  await api.delete(pathOf(wellId));
}
