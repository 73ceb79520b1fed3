import { ValidationError } from "../../domain/validation";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useServices } from "../../services/ServicesContext";
import { decodeUtf8 } from "../../utils/decodeUtf8";

export interface TextFile {
  readonly name: string;
  readonly text: string;
}

interface TextFileRules {
  readonly maxByteCount: number;
  readonly tooLargeMessage: string;
  readonly notTextMessage: string;
}

export interface TextFilePicker {
  readonly isReading: boolean;
  readonly errorMessage: string | null;
  pickFile(): Promise<void>;
}

/** A `ValidationError` from `onFile` becomes the picker's `errorMessage`. */
export function useTextFilePicker(
  rules: TextFileRules,
  onFile: (file: TextFile) => void,
): TextFilePicker {
  const { files } = useServices();
  const { isPending, errorMessage, runAction } = useAsyncAction(
    "Could not read that file. If it is in a cloud folder, download it first and try again.",
  );

  async function readPickedFile(): Promise<void> {
    const result = await files.pickFile(rules.maxByteCount);
    if (result.status === "cancelled") return;
    if (result.status === "tooLarge") throw new ValidationError(rules.tooLargeMessage);
    const text = decodeUtf8(result.bytes);
    if (text === null) throw new ValidationError(rules.notTextMessage);
    onFile({ name: result.name, text });
  }

  return { isReading: isPending, errorMessage, pickFile: () => runAction(readPickedFile) };
}
