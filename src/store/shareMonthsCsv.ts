import type { Store } from "./openStore";
import { buildMonthsCsv } from "../csv/buildMonthsCsv";
import { ValidationError } from "../domain/validation";
import { formatIsoDay } from "../utils/formatDate";

export async function shareMonthsCsv({ getState, services }: Store): Promise<void> {
  const { lockedMonths } = getState();
  if (lockedMonths.length === 0) {
    throw new ValidationError("Lock a month first: there is nothing to export yet.");
  }
  await services.files.shareFile({
    baseName: `keeprate-months-${formatIsoDay(services.clock.getNow())}`,
    type: "csv",
    content: buildMonthsCsv(lockedMonths),
    encoding: "utf8",
  });
}
