import type { ReactElement } from "react";

import { ListGroup, SwitchRow } from "../../../components/common";
import type { ImportContext, ImportOptions, ImportPlan } from "../../../domain/monthImport";
import { isSameMonth } from "../../../domain/yearMonth";
import { formatMonthName } from "../../../utils/formatDate";

interface MonthImportOptionsProps {
  plan: ImportPlan;
  context: ImportContext;
  options: ImportOptions;
  onChange(options: ImportOptions): void;
}

interface OptionRow {
  readonly key: keyof ImportOptions;
  readonly title: string;
  readonly subtitle: string;
  readonly isRelevant: boolean;
}

export function MonthImportOptions({
  plan,
  context,
  options,
  onChange,
}: MonthImportOptionsProps): ReactElement | null {
  const { lockedMonths, currentMonth } = context;
  const rows: OptionRow[] = [
    {
      key: "replacesMonths",
      title: "Replace my months with this file",
      subtitle: "Erases the months you have locked so far",
      isRelevant: lockedMonths.length > 0,
    },
    {
      key: "replacesCurrentDraft",
      title: `Use the file's ${formatMonthName(currentMonth.month)}`,
      subtitle: "Erases the draft you have started",
      isRelevant: plan.months.some(({ action }) => action === "skipDraft"),
    },
    {
      key: "locksCurrentMonth",
      title: `Lock ${formatMonthName(currentMonth.month)} too`,
      subtitle: "It has days left, so it otherwise arrives as your draft",
      isRelevant: plan.importedMonths.some((month) => isSameMonth(month, currentMonth)),
    },
    {
      key: "recordsZeroIncomeAsOne",
      title: "Record zero income as 1",
      subtitle: "So that the spending of those months still counts",
      isRelevant: plan.importedMonths.some(
        ({ action, income }) => action === "lock" && income.isZero(),
      ),
    },
  ];
  const visibleRows = rows.filter(({ key, isRelevant }) => isRelevant || options[key]);
  if (visibleRows.length === 0) return null;
  return (
    <ListGroup>
      {visibleRows.map(({ key, title, subtitle }) => (
        <SwitchRow
          key={key}
          title={title}
          subtitle={subtitle}
          isOn={options[key]}
          onChange={(isOn) => onChange({ ...options, [key]: isOn })}
        />
      ))}
    </ListGroup>
  );
}
