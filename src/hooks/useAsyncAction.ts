import { useCallback, useRef, useState } from "react";

import { ValidationError } from "../domain/validation";

export const SAVE_ERROR_MESSAGE = "Could not save, try again";

export interface AsyncAction {
  readonly isPending: boolean;
  /** Message for the user about the last failure, or null. */
  readonly errorMessage: string | null;
  /** Runs `task` and records its failure. It does nothing while an earlier task is pending. */
  runAction(task: () => Promise<unknown>): Promise<void>;
  clearError(): void;
}

/** A `ValidationError` reports its own message; any other failure reports `failureMessage`. */
export function useAsyncAction(failureMessage: string = SAVE_ERROR_MESSAGE): AsyncAction {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // The second tap of a double tap can arrive before `isPending` has rendered.
  const isPendingRef = useRef(false);

  const clearError = useCallback(() => setErrorMessage(null), []);
  const runAction = useCallback(
    async (task: () => Promise<unknown>): Promise<void> => {
      if (isPendingRef.current) return;
      isPendingRef.current = true;
      setIsPending(true);
      setErrorMessage(null);
      try {
        await task();
      } catch (error) {
        setErrorMessage(error instanceof ValidationError ? error.message : failureMessage);
      }
      isPendingRef.current = false;
      setIsPending(false);
    },
    [failureMessage],
  );

  return { isPending, errorMessage, runAction, clearError };
}
