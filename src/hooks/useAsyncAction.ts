import { useCallback, useRef, useState } from "react";

import { ValidationError } from "../domain/validation";

const SAVE_ERROR_MESSAGE = "Could not save, try again";

/** A `ValidationError` has its own message for the user; any other error gets `failureMessage`. */
export function getErrorMessage(
  error: unknown,
  failureMessage: string = SAVE_ERROR_MESSAGE,
): string {
  return error instanceof ValidationError ? error.message : failureMessage;
}

export interface AsyncAction {
  readonly isPending: boolean;
  /** Message for the user about the last failure, or null. */
  readonly errorMessage: string | null;
  /** Runs `task` and records its failure. It does nothing while an earlier task is pending. */
  runAction(task: () => Promise<unknown>): Promise<void>;
  clearError(): void;
}

export function useAsyncAction(failureMessage?: string): AsyncAction {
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
        setErrorMessage(getErrorMessage(error, failureMessage));
      }
      isPendingRef.current = false;
      setIsPending(false);
    },
    [failureMessage],
  );

  return { isPending, errorMessage, runAction, clearError };
}
