import { type ReactElement, useState } from "react";

import {
  type Backup,
  BACKUP_TOO_LARGE_MESSAGE,
  MAX_BACKUP_BYTE_COUNT,
} from "../../backup/backupFormat";
import { NOT_A_BACKUP_MESSAGE, parseBackup } from "../../backup/parseBackup";
import { truncateBackup } from "../../backup/truncateBackup";
import { Button, Header, ListGroup, Screen } from "../../components/common";
import type { YearMonth } from "../../domain/yearMonth";
import { FileIntroScreen } from "../shared/FileIntroScreen";
import { PickedFileRow } from "../shared/PickedFileRow";
import { useTextFilePicker } from "../shared/useTextFilePicker";
import { BackupSummary } from "./components/BackupSummary";
import { LastMonthOption } from "./components/LastMonthOption";
import { RestoreDialog } from "./components/RestoreDialog";

const FILE_RULES = {
  maxByteCount: MAX_BACKUP_BYTE_COUNT,
  tooLargeMessage: BACKUP_TOO_LARGE_MESSAGE,
  notTextMessage: NOT_A_BACKUP_MESSAGE,
};

export function RestoreScreen(): ReactElement {
  const [file, setFile] = useState<{ name: string; backup: Backup } | null>(null);
  const [lastMonth, setLastMonth] = useState<YearMonth | null>(null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const picker = useTextFilePicker(FILE_RULES, ({ name, text }) => {
    setFile({ name, backup: parseBackup(text) });
    setLastMonth(null);
  });
  const header = <Header title="Restore" subtitle="From a Keeprate backup file" />;

  if (!file) {
    return (
      <FileIntroScreen
        header={header}
        picker={picker}
        icon="arrow-undo-outline"
        title="Bring your figures back"
        message="Choose a backup that you saved from Keeprate. You'll see what is in it before anything changes."
      />
    );
  }

  const backup = lastMonth ? truncateBackup(file.backup, lastMonth) : file.backup;
  return (
    <Screen
      header={header}
      errorMessage={picker.errorMessage}
      footer={
        <Button
          label="Restore this backup"
          isDisabled={picker.isReading}
          onPress={() => setIsDialogOpen(true)}
        />
      }
    >
      <ListGroup>
        <PickedFileRow fileName={file.name} picker={picker} />
      </ListGroup>
      <BackupSummary backup={backup} />
      <LastMonthOption backup={file.backup} lastMonth={lastMonth} onChange={setLastMonth} />
      {isDialogOpen && <RestoreDialog backup={backup} onClose={() => setIsDialogOpen(false)} />}
    </Screen>
  );
}
