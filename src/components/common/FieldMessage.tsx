import type { ReactElement } from "react";

import { Text } from "./Text";
import { useAnnouncement } from "../../hooks/useAnnouncement";

interface FieldMessageProps {
  errorMessage?: string;
  hint?: string;
}

/** The line beneath a field: its error, or otherwise its hint. */
export function FieldMessage({ errorMessage, hint }: FieldMessageProps): ReactElement | null {
  useAnnouncement(errorMessage);
  if (errorMessage !== undefined) {
    return (
      <Text role="alert" variant="caption" color="negative">
        {errorMessage}
      </Text>
    );
  }
  if (hint === undefined) return null;
  return (
    <Text variant="caption" color="muted">
      {hint}
    </Text>
  );
}
