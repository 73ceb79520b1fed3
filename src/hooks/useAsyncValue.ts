import { useEffect, useState } from "react";

export type AsyncValue<Value> =
  | { readonly status: "loading" }
  | { readonly status: "loaded"; readonly value: Value }
  | { readonly status: "failed"; readonly error: unknown; retry(): void };

interface SettledLoad<Value> {
  readonly loadValue: () => Promise<Value>;
  readonly result: AsyncValue<Value>;
}

/** Calls `loadValue` on mount and whenever its identity changes, so memoize it. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): AsyncValue<Value> {
  const [settledLoad, setSettledLoad] = useState<SettledLoad<Value> | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    function storeResult(result: AsyncValue<Value>): void {
      if (isCurrent) setSettledLoad({ loadValue, result });
    }
    function retry(): void {
      setSettledLoad(null);
      setRetryCount(retryCount + 1);
    }
    loadValue().then(
      (value) => storeResult({ status: "loaded", value }),
      (error: unknown) => storeResult({ status: "failed", error, retry }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, retryCount]);

  return settledLoad?.loadValue === loadValue ? settledLoad.result : { status: "loading" };
}
