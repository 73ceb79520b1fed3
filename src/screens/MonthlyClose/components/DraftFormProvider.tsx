import { createContext, type ReactElement, type ReactNode } from "react";

import { useRequiredContext } from "../../../hooks/useRequiredContext";
import { type DraftForm, useDraftForm } from "../hooks/useDraftForm";

const DraftFormContext = createContext<DraftForm | null>(null);
DraftFormContext.displayName = "DraftFormContext";

/** Holds the form above the entry list, so that a keystroke re-renders only its consumers. */
export function DraftFormProvider({ children }: { children: ReactNode }): ReactElement {
  return <DraftFormContext value={useDraftForm()}>{children}</DraftFormContext>;
}

export function useDraftFormContext(): DraftForm {
  return useRequiredContext(DraftFormContext);
}
