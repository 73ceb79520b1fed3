import { getDocumentAsync } from "expo-document-picker";

import { createFakeReminderService } from "./fakeReminderService";
import { FILE_TYPES, type OutgoingFile, type PickFileResult } from "../src/services/files";
import type { Services } from "../src/services/services";

/** Stands in for the share sheet. */
async function downloadFile({ baseName, type, content, encoding }: OutgoingFile): Promise<void> {
  const data =
    encoding === "utf8"
      ? content
      : Uint8Array.from(atob(content), (character) => character.charCodeAt(0));
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([data], { type: FILE_TYPES[type].mimeType }));
  link.download = `${baseName}.${type}`;
  link.click();
}

async function pickFile(maxByteCount: number): Promise<PickFileResult> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
  if (!file) return { status: "cancelled" };
  if (file.size > maxByteCount) return { status: "tooLarge" };
  return { status: "picked", name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

/** Returns the services that a browser lacks. */
export function createBrowserStandIns({ files }: Services): Partial<Services> {
  return {
    setNativeColorScheme: () => undefined,
    files: { ...files, shareFile: downloadFile, pickFile, clearCache: async () => undefined },
    appLock: {
      authenticate: async (promptMessage) =>
        window.confirm(promptMessage) ? "success" : "cancelled",
      setAppSwitcherProtection: async () => undefined,
    },
    reminders: createFakeReminderService(),
  };
}
