import {useEffect, useReducer, useState} from 'react';

/** A value that is loaded once, when first asked for. A failure can be tried again. */
export interface Lazy<Value> {
  value?: Value;
  load(): Promise<Value>;
}

export function lazy<Value>(read: () => Promise<Value>): Lazy<Value> {
  let loading: Promise<Value> | undefined;
  const self: Lazy<Value> = {
    load: () =>
      (loading ??= read().then(
        value => (self.value = value),
        error => {
          loading = undefined;
          throw error;
        },
      )),
  };
  return self;
}

export interface Loading<Value> {
  value: Value | undefined;
  failed: boolean;
  retry(): void;
}

/** Gives a value that is already loaded in the first render, so nothing flashes. */
export function useLazy<Value>(source: Lazy<Value>): Loading<Value> {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const [failure, setFailure] = useState<Lazy<Value> | null>(null);
  const {value} = source;
  const failed = failure === source;
  useEffect(() => {
    if (value === undefined && !failed) {
      source.load().then(redraw, () => setFailure(source));
    }
  }, [source, value, failed]);
  return {value, failed, retry: () => setFailure(null)};
}
