import { useDeferredValue, useMemo, useState } from "react";

import { CSV_TOO_LARGE_MESSAGE, MAX_CSV_BYTE_COUNT, NOT_UTF8_MESSAGE } from "../../../csv/csvFile";
import type {
  ColumnMapping,
  CsvOverrides,
  CsvQuestion,
  CsvResult,
  ReadableCsv,
} from "../../../csv/csvResult";
import {
  type TextFile,
  type TextFilePicker,
  useTextFilePicker,
} from "../../shared/useTextFilePicker";

const FILE_RULES = {
  maxByteCount: MAX_CSV_BYTE_COUNT,
  tooLargeMessage: CSV_TOO_LARGE_MESSAGE,
  notTextMessage: NOT_UTF8_MESSAGE,
};

type ParseOverrides<Role extends string> = CsvOverrides<Role> & {
  readonly isSpendingPositive?: boolean;
};

interface ParseRequest<Role extends string> {
  /** Increases with every new file or override. */
  readonly revision: number;
  readonly file: TextFile;
  readonly overrides: ParseOverrides<Role>;
  readonly answeredQuestions: readonly CsvQuestion[];
}

export interface CsvPreview<Role extends string, Content> extends ParseRequest<Role> {
  readonly result: ReadableCsv<Role, Content>;
  readonly picker: TextFilePicker;
  answerQuestion(question: CsvQuestion, value: string): void;
  setMapping(mapping: ColumnMapping<Role>): void;
  setIsSpendingPositive(isSpendingPositive: boolean): void;
}

interface CsvImport<Role extends string, Content> {
  readonly picker: TextFilePicker;
  /** Null until a file that holds a table is chosen. */
  readonly preview: CsvPreview<Role, Content> | null;
}

/** Picks a CSV file and parses it again whenever the user corrects how it is read. */
export function useCsvImport<Role extends string, Content>(
  parseText: (text: string, overrides: ParseOverrides<Role>) => CsvResult<Role, Content>,
): CsvImport<Role, Content> {
  const [latestRequest, setLatestRequest] = useState<ParseRequest<Role> | null>(null);
  // Deferred, so that the progress indicator is painted before a large file blocks the thread.
  const request = useDeferredValue(latestRequest);
  const result = useMemo(
    () => request && parseText(request.file.text, request.overrides),
    [request, parseText],
  );
  const revision = (latestRequest?.revision ?? 0) + 1;
  const filePicker = useTextFilePicker(FILE_RULES, (file) =>
    setLatestRequest({ revision, file, overrides: {}, answeredQuestions: [] }),
  );
  const picker = { ...filePicker, isReading: filePicker.isReading || request !== latestRequest };

  if (!request || !result) return { picker, preview: null };
  if (!("layout" in result)) {
    return {
      picker: { ...picker, errorMessage: picker.errorMessage ?? result.message },
      preview: null,
    };
  }

  const { overrides, answeredQuestions } = request;
  const updateRequest = (changes: Partial<ParseRequest<Role>>): void =>
    setLatestRequest({ ...request, ...changes, revision });
  const preview: CsvPreview<Role, Content> = {
    ...request,
    result,
    picker,
    answerQuestion: (question, value) =>
      updateRequest({
        overrides: { ...overrides, answers: { ...overrides.answers, [question.key]: value } },
        answeredQuestions: answeredQuestions.includes(question)
          ? answeredQuestions
          : [...answeredQuestions, question],
      }),
    // Earlier answers were about the previous columns, so they are dropped.
    setMapping: (mapping) =>
      updateRequest({ overrides: { ...overrides, mapping, answers: {} }, answeredQuestions: [] }),
    setIsSpendingPositive: (isSpendingPositive) =>
      updateRequest({ overrides: { ...overrides, isSpendingPositive } }),
  };
  return { picker, preview };
}
