import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

import { FILE_TYPES, type FileService, type OutgoingFile, type PickFileResult } from "../files";

const EXPORT_DIRECTORY_NAME = "exports";
/** The cache directory that expo-document-picker copies into, on both platforms. */
const PICKER_DIRECTORY_NAME = "DocumentPicker";

async function shareFile({ baseName, type, content, encoding }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, `${baseName}.${type}`);
  file.create({ intermediates: true, overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, FILE_TYPES[type]);
}

async function pickFile(maxByteCount: number): Promise<PickFileResult> {
  // Android providers label CSV and JSON inconsistently, so the caller validates the content.
  const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
  if (result.canceled) return { status: "cancelled" };

  const [{ name, uri }] = result.assets;
  const file = new File(uri);
  try {
    if (file.size > maxByteCount) return { status: "tooLarge" };
    return { status: "picked", name, bytes: await file.bytes() };
  } finally {
    file.delete();
  }
}

function captureView(view: View): Promise<string> {
  return captureRef(view, { format: "png", result: "base64" });
}

async function clearCache(): Promise<void> {
  for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}

export const deviceFiles: FileService = { shareFile, pickFile, captureView, clearCache };
