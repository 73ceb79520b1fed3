import { serializeBackup } from "./serializeBackup";
import { buildData } from "../../test/support/builders";

it("refuses a backup over 50 MB, counted in bytes", () => {
  const data = buildData([{ income: 4000, spent: 1 }]);
  const entry = { ...data.months[0].entries[0], label: "家".repeat(120) };
  const months = Array(25).fill({ ...data.months[0], entries: Array(5000).fill(entry) });

  expect(() => serializeBackup({ ...data, months })).toThrow("at most 50 MB");
});
