import {useCallback, useEffect, useState, useSyncExternalStore} from 'react';
import type {BehaviorSubject, Observable} from 'rxjs';

export interface QueryResult<TData> {
  /** Undefined until the first value arrives. */
  data: TData | undefined;
  error: Error | null;
  retry: () => void;
}

interface Emission<TData> {
  source?: Observable<TData>;
  data?: TData;
  error?: Error;
}

/**
 * Subscribes to a memoized `source`. With `keepPreviousData`, the last value of
 * the previous source is returned until the new one emits.
 */
export const useObservable = <TData>(
  source: Observable<TData>,
  {keepPreviousData = false} = {},
): QueryResult<TData> => {
  const [emission, setEmission] = useState<Emission<TData>>({});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const subscription = source.subscribe({
      next: data => setEmission({source, data}),
      error: error => setEmission({source, error}),
    });
    return () => subscription.unsubscribe();
  }, [source, retryCount]);

  const retry = useCallback(() => setRetryCount(count => count + 1), []);
  const {data, error = null} =
    keepPreviousData || emission.source === source ? emission : {};
  return {data, error, retry};
};

export const useSubjectValue = <TValue>(
  subject: BehaviorSubject<TValue>,
): TValue => {
  const subscribeToSubject = useCallback(
    (onChange: () => void) => {
      const subscription = subject.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [subject],
  );
  return useSyncExternalStore(subscribeToSubject, () => subject.value);
};
