import { STATE_DATA } from "./stateData";

const MONTHS_CSV = `Month,Net income,Expenses
Sep 2026,5800,3090.57
Oct 2026,0,2801.13
Nov 2026,5800,3046.30
Dec 2026,58000,3410.12
Jan 2027,5800,640
Total,75400,12988.12`;

const STATEMENT_CSV = `Date,Description,Amount
2026-11-29,Corner shop,-12.40
2026-12-01,Salary,5800.00
2026-12-02,Oakwood Lettings,-1650.00
2026-12-03,Transfer to savings,-2000.00
2026-12-09,Green Grocer,-84.15
2026-12-18,City Transit,-62.00`;

function buildMonthImportState(data, text, buttons = []) {
  return {
    data,
    buttons: ["Settings", "Import months"],
    async act(app) {
      await app.chooseFile("budget.csv", text);
      await app.pressButtons(...buttons);
    },
  };
}

function buildRestoreState(act) {
  return { data: "threeMonths", buttons: ["Settings", "Restore from a backup"], act };
}

export const FILE_STATES = {
  "import-months-intro": { data: "empty", buttons: [/^Already keep/] },
  "import-months-preview": buildMonthImportState("oneMonth", MONTHS_CSV),
  "import-months-zero-income": buildMonthImportState("empty", MONTHS_CSV),
  "import-months-confirm": buildMonthImportState("sampleWithDraft", MONTHS_CSV, [
    "Import 2 months",
  ]),
  "import-months-question": buildMonthImportState(
    "empty",
    "Month,Income,Spending,Target\n2026-11,4000,2000,0.4",
  ),
  "import-months-columns": buildMonthImportState(
    "empty",
    "Kuukausi;Tulot;Menot\n2026-11;4000;2000",
  ),
  "import-months-invalid": buildMonthImportState(
    "empty",
    "Month,Income,Spending\n2026-10,4000,2000\n2026-11,4k,2000",
  ),
  "import-months-not-text": buildMonthImportState("empty", "PK\0\0"),
  "import-spending-intro": { data: "sample", buttons: ["Monthly Close", /^Import spending/] },
  "import-spending-preview": {
    data: "sample",
    buttons: ["Monthly Close", /^Import spending/],
    act: (app) => app.chooseFile("statement.csv", STATEMENT_CSV),
  },

  "backup-intro": { data: "sample", buttons: ["Settings", /^Save a backup/] },
  "backup-confirm": { data: "sample", buttons: ["Settings", /^Save a backup/, "Save backup file"] },
  "restore-damaged": buildRestoreState((app) => app.chooseFile("backup.json", "{")),
  "restore-preview": buildRestoreState(async (app) => {
    await app.chooseBackup(STATE_DATA.sampleWithDraft);
    await app.getControl("switch", "Stop at a month").click();
  }),
  "restore-confirm": buildRestoreState(async (app) => {
    await app.chooseBackup(STATE_DATA.sampleWithDraft);
    await app.pressButtons("Restore this backup");
  }),
};
