import {useEffect, useState} from 'react';

type AsyncResult<Value> =
  | {status: 'loading'}
  | {status: 'failed'; error: unknown; retryTask: () => void}
  | {status: 'loaded'; value: Value};

/** Runs the memoized `task` on mount. It replaces `useQuery` at startup, before a query client exists. */
export function useAsyncResult<Value>(
  task: () => Promise<Value>,
): AsyncResult<Value> {
  const [result, setResult] = useState<AsyncResult<Value>>({status: 'loading'});

  useEffect(() => {
    function runTask(): void {
      setResult({status: 'loading'});
      task().then(
        value => setResult({status: 'loaded', value}),
        error => setResult({status: 'failed', error, retryTask: runTask}),
      );
    }
    runTask();
  }, [task]);

  return result;
}
