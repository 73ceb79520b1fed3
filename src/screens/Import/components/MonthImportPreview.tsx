import { type ReactElement, type ReactNode, useMemo, useState } from "react";

import { MonthImportDialog } from "./MonthImportDialog";
import { MonthImportOptions } from "./MonthImportOptions";
import { PlannedMonthRow } from "./PlannedMonthRow";
import { Banner, Button, ListScreen, SectionHeader } from "../../../components/common";
import {
  type ImportContext,
  type ImportOptions,
  type ImportPlan,
  planMonthImport,
  type SourceMonth,
} from "../../../domain/monthImport";
import { getMonthOrdinal } from "../../../domain/yearMonth";
import { getSettings } from "../../../store/selectors";
import type { StoreState } from "../../../store/state";
import { useStore, useStoreState } from "../../../store/StoreContext";
import { formatCount } from "../../../utils/formatCount";
import { formatMonth } from "../../../utils/formatDate";

const DEFAULT_OPTIONS: ImportOptions = {
  replacesMonths: false,
  replacesCurrentDraft: false,
  locksCurrentMonth: false,
  recordsZeroIncomeAsOne: false,
};

interface MonthImportPreviewProps {
  header: ReactNode;
  errorMessage: string | null;
  sourceMonths: readonly SourceMonth[];
  children: ReactNode;
}

function getImportContext(state: StoreState): ImportContext {
  const { lockedMonths, draft, currentMonth } = state;
  return { lockedMonths, draft, currentMonth, settings: getSettings(state) };
}

function describeInvalidPlan({ importedMonths, missingMonth }: ImportPlan): string {
  if (missingMonth) {
    return `${formatMonth(missingMonth)} is missing between your locked months and this file. Add it to the file, or close it first.`;
  }
  const invalidMonth = importedMonths.find(({ errorMessage }) => errorMessage !== null);
  return invalidMonth
    ? `${formatMonth(invalidMonth)}: ${invalidMonth.errorMessage}`
    : "This file has no month that can be added.";
}

export function MonthImportPreview({
  sourceMonths,
  children,
  ...frameProps
}: MonthImportPreviewProps): ReactElement {
  const store = useStore();
  // Read once, so that the finished import does not re-plan while the screen closes.
  const [initialContext] = useState(() => getImportContext(store.getState()));
  // `importMonths` locks a month once it has ended, so the preview must follow the clock too.
  const currentMonth = useStoreState((state) => state.currentMonth);
  const context = useMemo(
    () => ({ ...initialContext, currentMonth }),
    [initialContext, currentMonth],
  );
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const plan = useMemo(
    () => planMonthImport(sourceMonths, context, options),
    [sourceMonths, context, options],
  );

  return (
    <>
      <ListScreen
        {...frameProps}
        footer={
          <>
            {!plan.isValid && <Banner variant="warning" message={describeInvalidPlan(plan)} />}
            <Button
              label={`Import ${formatCount(plan.importedMonths.length, "month")}`}
              isDisabled={!plan.isValid}
              onPress={() => setIsDialogOpen(true)}
            />
          </>
        }
        items={plan.months}
        getKey={getMonthOrdinal}
        renderRow={(month) => <PlannedMonthRow month={month} />}
      >
        {children}
        <MonthImportOptions plan={plan} context={context} options={options} onChange={setOptions} />
        <SectionHeader title={`Months in this file · ${plan.months.length}`} />
      </ListScreen>
      {isDialogOpen && (
        <MonthImportDialog
          sourceMonths={sourceMonths}
          plan={plan}
          context={context}
          options={options}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
