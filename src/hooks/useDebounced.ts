import { useEffect, useEffectEvent, useState } from 'react';

/**
 * The answer to the latest question, asked once it has stopped changing. A null question asks nothing.
 * An answer that arrives after the question has changed is dropped. Until the next arrives, `stale` holds the last.
 */
export const useDebounced = <T>(
  question: string | null,
  delayMs: number,
  ask: () => Promise<T>,
): { answer?: T; stale?: T } => {
  const [last, setLast] = useState<{ question: string; answer: T }>();
  const askNow = useEffectEvent(ask);
  useEffect(() => {
    if (question === null) return;
    let current = true;
    const timer = setTimeout(() => void askNow().then((answer) => current && setLast({ question, answer })), delayMs);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [question, delayMs]);
  return last?.question === question ? { answer: last.answer } : { stale: last?.answer };
};
