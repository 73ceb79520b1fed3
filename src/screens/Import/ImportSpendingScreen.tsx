import type { ReactElement } from "react";

import { Header, ListGroup, Screen, SwitchRow } from "../../components/common";
import {
  parseTransactionCsv,
  TRANSACTION_ROLE_LABELS,
  type TransactionContent,
  type TransactionRole,
} from "../../csv/parseTransactionCsv";
import type { RouteProps } from "../../navigation/routes";
import { formatMonth } from "../../utils/formatDate";
import { FileIntroScreen } from "../shared/FileIntroScreen";
import { CsvSetup } from "./components/CsvSetup";
import { ExpectedColumns } from "./components/ExpectedColumns";
import { SpendingImportPreview } from "./components/SpendingImportPreview";
import { useCsvImport } from "./hooks/useCsvImport";

export function ImportSpendingScreen({ route }: RouteProps<"ImportSpending">): ReactElement {
  const draftMonth = route.params;
  const { picker, preview } = useCsvImport<TransactionRole, TransactionContent>(
    parseTransactionCsv,
  );
  const header = <Header title="Import spending" subtitle={formatMonth(draftMonth)} />;

  if (!preview) {
    return (
      <FileIntroScreen
        header={header}
        picker={picker}
        icon="card-outline"
        title="Skip the typing"
        message="Download a CSV statement from your bank or budgeting app. It is read on this phone, and you choose what counts."
      >
        <ExpectedColumns names={["Date", "Amount"]} optionalName="Description" />
      </FileIntroScreen>
    );
  }

  const { result, revision, overrides } = preview;
  const frameProps = { header, errorMessage: picker.errorMessage };
  const setup = <CsvSetup preview={preview} roleLabels={TRANSACTION_ROLE_LABELS} />;
  return result.status === "parsed" ? (
    <SpendingImportPreview
      key={revision}
      {...frameProps}
      draftMonth={draftMonth}
      transactions={result.transactions}
      skippedRows={result.skippedRows}
    >
      {setup}
      {result.hasSignedAmounts && (
        <ListGroup>
          <SwitchRow
            title="Spending is positive"
            subtitle="Turn on for card statements that list purchases without a minus"
            isOn={overrides.isSpendingPositive ?? false}
            onChange={preview.setIsSpendingPositive}
          />
        </ListGroup>
      )}
    </SpendingImportPreview>
  ) : (
    <Screen key={revision} {...frameProps}>
      {setup}
    </Screen>
  );
}
