import { useCallback, useRef, useState } from "react";

import { ValidationError } from "../domain/validation";

/** A faster task neither flashes a spinner nor pays for the re-render. */
const PENDING_DELAY_MS = 150;
const SAVE_ERROR_MESSAGE = "Could not save, try again";

/** A `ValidationError` has its own message for the user; any other error gets `failureMessage`. */
export function getErrorMessage(
  error: unknown,
  failureMessage: string = SAVE_ERROR_MESSAGE,
): string {
  return error instanceof ValidationError ? error.message : failureMessage;
}

export interface AsyncAction {
  /** True once a task has run for `PENDING_DELAY_MS`. */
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
  // The second tap of a double tap arrives before `isPending` is set.
  const isPendingRef = useRef(false);

  const clearError = useCallback(() => setErrorMessage(null), []);
  const runAction = useCallback(
    async (task: () => Promise<unknown>): Promise<void> => {
      if (isPendingRef.current) return;
      isPendingRef.current = true;
      const pendingTimeout = setTimeout(() => setIsPending(true), PENDING_DELAY_MS);
      setErrorMessage(null);
      try {
        await task();
      } catch (error) {
        setErrorMessage(getErrorMessage(error, failureMessage));
      }
      clearTimeout(pendingTimeout);
      isPendingRef.current = false;
      setIsPending(false);
    },
    [failureMessage],
  );

  return { isPending, errorMessage, runAction, clearError };
}
