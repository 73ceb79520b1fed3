export interface CsvColumn {
  /** The header text, or "Column 3" when there is none. */
  readonly name: string;
  /** The first value in the column, shortened; "" when the column is empty. */
  readonly example: string;
}

/** Role to zero-based column index. */
export type ColumnMapping<Role extends string> = Partial<Record<Role, number>>;

export interface CsvLayout<Role extends string> {
  readonly columns: readonly CsvColumn[];
  readonly mapping: ColumnMapping<Role>;
}

export interface CsvQuestion {
  readonly key: string;
  readonly prompt: string;
  readonly options: readonly { readonly value: string; readonly label: string }[];
}

/** Question `key` to the `value` of the chosen option. */
export type CsvAnswers = Readonly<Record<string, string>>;

export interface CsvOverrides<Role extends string> {
  /** Replaces the whole detected mapping. */
  readonly mapping?: ColumnMapping<Role>;
  readonly answers?: CsvAnswers;
}

export interface SkippedRow {
  /** One-based, counting empty rows, as a spreadsheet does. */
  readonly rowNumber: number;
  /** A short phrase for the user, identical for all rows skipped for the same cause. */
  readonly reason: string;
}

export interface UnreadableCsv {
  readonly status: "unreadable";
  readonly message: string;
}

/** What prevents the mapped columns from being parsed. */
export type CsvFailure =
  | { readonly status: "needsAnswer"; readonly question: CsvQuestion }
  | { readonly status: "invalid"; readonly problems: readonly string[] };

export type ParsedCsv<Content> = Content & {
  readonly status: "parsed";
  readonly skippedRows: readonly SkippedRow[];
};

export type ReadableCsv<Role extends string, Content> = { readonly layout: CsvLayout<Role> } & (
  { readonly status: "needsColumns"; readonly message: string } | CsvFailure | ParsedCsv<Content>
);

export type CsvResult<Role extends string, Content> = UnreadableCsv | ReadableCsv<Role, Content>;
