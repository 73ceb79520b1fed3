import type { View } from "react-native";

export const FILE_TYPES = {
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  json: { mimeType: "application/json", UTI: "public.json" },
  png: { mimeType: "image/png", UTI: "public.png" },
};

export interface OutgoingFile {
  /** File name without its extension, which is `type`. */
  readonly baseName: string;
  readonly type: keyof typeof FILE_TYPES;
  readonly content: string;
  readonly encoding: "utf8" | "base64";
}

export type PickFileResult =
  | { readonly status: "picked"; readonly name: string; readonly bytes: Uint8Array }
  | { readonly status: "tooLarge" }
  | { readonly status: "cancelled" };

export interface FileService {
  /** Writes `file` to the cache and opens the share sheet. It also resolves on cancel. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Opens the picker. A file over `maxByteCount` is not read. No copy stays in the cache. */
  pickFile(maxByteCount: number): Promise<PickFileResult>;
  /** Returns a base64 PNG of `view`. */
  captureView(view: View): Promise<string>;
  /** Deletes every file that `shareFile` or `pickFile` left in the cache. */
  clearCache(): Promise<void>;
}
