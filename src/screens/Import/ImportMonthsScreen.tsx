import type { ReactElement } from "react";

import { Header, Screen } from "../../components/common";
import {
  MONTHLY_ROLE_LABELS,
  type MonthlyContent,
  type MonthlyRole,
  parseMonthlyCsv,
} from "../../csv/parseMonthlyCsv";
import { FileIntroScreen } from "../shared/FileIntroScreen";
import { CsvSetup } from "./components/CsvSetup";
import { ExpectedColumns } from "./components/ExpectedColumns";
import { MonthImportPreview } from "./components/MonthImportPreview";
import { OmittedRowsSummary } from "./components/OmittedRowsSummary";
import { useCsvImport } from "./hooks/useCsvImport";

export function ImportMonthsScreen(): ReactElement {
  const { picker, preview } = useCsvImport<MonthlyRole, MonthlyContent>(parseMonthlyCsv);
  const header = <Header title="Import months" subtitle="From your spreadsheet" />;

  if (!preview) {
    return (
      <FileIntroScreen
        header={header}
        picker={picker}
        icon="document-text-outline"
        title="Bring your history"
        message="Save your spreadsheet as CSV, with one row for each month. You'll check every month before it is locked."
      >
        <ExpectedColumns names={["Month", "Income", "Spending"]} optionalName="Target" />
      </FileIntroScreen>
    );
  }

  const { result, revision } = preview;
  const frameProps = { header, errorMessage: picker.errorMessage };
  const setup = <CsvSetup preview={preview} roleLabels={MONTHLY_ROLE_LABELS} />;
  return result.status === "parsed" ? (
    <MonthImportPreview key={revision} {...frameProps} sourceMonths={result.months}>
      {setup}
      <OmittedRowsSummary reasons={result.skippedRows.map(({ reason }) => reason)} />
    </MonthImportPreview>
  ) : (
    <Screen key={revision} {...frameProps}>
      {setup}
    </Screen>
  );
}
