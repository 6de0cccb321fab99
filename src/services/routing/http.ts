import { LIMITS } from '@/rules/limits';
import type { Failure } from '@/rules/model';
import { SECOND } from '@/rules/time';
import { within } from '../device/clock';
import type { Clock } from '../device/types';
import type { Network } from '../network/types';

const TIMEOUT = 8 * SECOND;

export interface Outgoing {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
}

export type Fetch = (
  url: string,
  init: Outgoing & { signal: AbortSignal; credentials: 'omit' },
) => Promise<Pick<Response, 'status' | 'text'> & { headers: Pick<Headers, 'get'> }>;

export interface Wire {
  fetch: Fetch;
  clock: Clock;
  network: Network;
}

export type Reply = { kind: 'json'; status: number; body: unknown } | { kind: Failure };

export const failureOf = (status: number): Failure =>
  status === 429 ? 'busy' : status >= 300 ? 'refused' : 'badReply';

const replyOf = (status: number, text: string): Reply => {
  if (text.length > LIMITS.replyChars) return { kind: 'badReply' };
  try {
    return { kind: 'json', status, body: JSON.parse(text) };
  } catch {
    return { kind: failureOf(status) };
  }
};

export const requestJson = async ({ fetch, clock, network }: Wire, url: string, request: Outgoing): Promise<Reply> => {
  if (network.isOffline()) return { kind: 'offline' };
  const controller = new AbortController();
  const abandon = (kind: Failure): Reply => {
    controller.abort();
    return { kind };
  };
  const exchange = async (): Promise<Reply> => {
    const response = await fetch(url, { ...request, signal: controller.signal, credentials: 'omit' });
    if (Number(response.headers.get('content-length')) > LIMITS.replyChars) return abandon('badReply');
    return replyOf(response.status, await response.text());
  };
  return within(
    clock,
    TIMEOUT,
    exchange().catch((): Reply => ({ kind: 'offline' })),
    () => abandon('timeout'),
  );
};
