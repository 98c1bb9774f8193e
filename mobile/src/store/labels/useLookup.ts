import { useEffect, useState } from 'react';
import { labelServiceProblem, type LabelServiceProblem } from '../../api/openFda';
import { useAppSelector } from '../hooks';
import { selectIsOnline } from '../sync';

export type LookupProblem = LabelServiceProblem | 'offline';

type Answer<Value> = { status: 'found'; value: Value } | { status: 'failed'; problem: LookupProblem };
export type Lookup<Value> = (Answer<Value> | { status: 'looking' }) & { retry: () => void };

/**
 * Asks the label service about `question`, which must keep its identity between renders. An answer is
 * shown only beside the question that it answers, so a late one never replaces a newer search.
 */
export function useLookup<Question, Value>(
  lookUp: (question: Question, signal: AbortSignal) => Promise<Value>,
  question: Question,
  delayMs = 0,
): Lookup<Value> {
  const isOnline = useAppSelector(selectIsOnline);
  const [held, setHeld] = useState<{ question: Question; answer: Answer<Value> } | null>(null);
  const answer = held !== null && held.question === question ? held.answer : null;
  const shouldAsk = isOnline && answer === null;

  useEffect(() => {
    if (!shouldAsk) return undefined;
    const request = new AbortController();
    const keep = (found: Answer<Value>): void => {
      if (!request.signal.aborted) setHeld({ question, answer: found });
    };
    const timer = setTimeout(() => {
      lookUp(question, request.signal).then(
        (value) => keep({ status: 'found', value }),
        (error: unknown) => keep({ status: 'failed', problem: labelServiceProblem(error) }),
      );
    }, delayMs);
    return () => {
      clearTimeout(timer);
      request.abort();
    };
  }, [lookUp, question, delayMs, shouldAsk]);

  const waiting = isOnline
    ? ({ status: 'looking' } as const)
    : ({ status: 'failed', problem: 'offline' } as const);
  return { ...(answer ?? waiting), retry: () => setHeld(null) };
}
