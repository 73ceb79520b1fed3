import { quoteCell } from "./csvProblems";
import type { ColumnMapping, CsvFailure, CsvResult, ParsedCsv } from "./csvResult";
import type { HeaderRanks } from "./matchHeaders";
import { type CsvTable, readCsvTable } from "./readCsvTable";
import type { ValidationMessage } from "../domain/validation";

/** The equally good column indexes for each role. */
export type ColumnCandidates<Role extends string> = Record<Role, readonly number[]>;

export interface CsvSchema<Role extends string> {
  readonly roleLabels: Readonly<Record<Role, string>>;
  readonly roleHeaders: Readonly<Record<Role, HeaderRanks>>;
  /** Replaces the default instruction for a role that has several candidates. */
  readonly ambiguityInstructions?: Readonly<Partial<Record<Role, string>>>;
  findCandidates(table: CsvTable): ColumnCandidates<Role>;
  validateMapping(mapping: ColumnMapping<Role>, table: CsvTable): ValidationMessage;
}

interface MappingResult<Role extends string> {
  readonly mapping: ColumnMapping<Role>;
  readonly message: ValidationMessage;
}

function listRoles<Role extends string>(schema: CsvSchema<Role>): Role[] {
  return Object.keys(schema.roleLabels) as Role[];
}

function detectMapping<Role extends string>(
  table: CsvTable,
  schema: CsvSchema<Role>,
): MappingResult<Role> {
  const candidates = schema.findCandidates(table);
  const mapping: ColumnMapping<Role> = {};
  let message: ValidationMessage = null;
  for (const role of listRoles(schema)) {
    const indexes = candidates[role];
    if (indexes.length === 1) mapping[role] = indexes[0];
    if (indexes.length > 1) {
      const [first, second] = indexes.map((index) => quoteCell(table.columns[index].name));
      const instruction = schema.ambiguityInstructions?.[role] ?? "Choose the column to use.";
      message ??= `${schema.roleLabels[role]} could be ${first} or ${second}. ${instruction}`;
    }
  }
  return { mapping, message };
}

/** Drops the roles whose index is not a column of `table`. */
function checkMapping<Role extends string>(
  table: CsvTable,
  schema: CsvSchema<Role>,
  chosenMapping: ColumnMapping<Role>,
): MappingResult<Role> {
  const mapping: ColumnMapping<Role> = {};
  for (const role of listRoles(schema)) {
    const index = chosenMapping[role];
    if (index !== undefined && index in table.columns) mapping[role] = index;
  }
  const indexes = Object.values(mapping);
  const hasDuplicate = new Set(indexes).size < indexes.length;
  return { mapping, message: hasDuplicate ? "Each column can be used only once." : null };
}

/** Reads the table in `text` and maps its columns. `parseTable` runs only on a valid mapping. */
export function parseCsv<Role extends string, Content>(
  text: string,
  schema: CsvSchema<Role>,
  chosenMapping: ColumnMapping<Role> | undefined,
  parseTable: (table: CsvTable, mapping: ColumnMapping<Role>) => ParsedCsv<Content> | CsvFailure,
): CsvResult<Role, Content> {
  const table = readCsvTable(text, Object.values(schema.roleHeaders));
  if ("status" in table) return table;

  const result = chosenMapping
    ? checkMapping(table, schema, chosenMapping)
    : detectMapping(table, schema);
  const layout = { columns: table.columns, mapping: result.mapping };
  const message = result.message ?? schema.validateMapping(result.mapping, table);
  if (message !== null) return { status: "needsColumns", message, layout };
  return { ...parseTable(table, result.mapping), layout };
}

/** Returns the column index of a `role` that the schema's `validateMapping` requires. */
export function getRequiredIndex<Role extends string>(
  mapping: ColumnMapping<Role>,
  role: Role,
): number {
  const index = mapping[role];
  if (index === undefined) throw new Error(`mapping must have an index for the role "${role}"`);
  return index;
}
