import { type ReactElement, useState } from "react";

import { ColumnSheet } from "./ColumnSheet";
import { Icon, ListRow, Touchable } from "../../../components/common";
import type { ColumnMapping, CsvLayout } from "../../../csv/csvResult";

interface ColumnMappingRowsProps<Role extends string> {
  layout: CsvLayout<Role>;
  roleLabels: Readonly<Record<Role, string>>;
  isInitiallyExpanded: boolean;
  onChange(mapping: ColumnMapping<Role>): void;
}

export function ColumnMappingRows<Role extends string>({
  layout,
  roleLabels,
  isInitiallyExpanded,
  onChange,
}: ColumnMappingRowsProps<Role>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [editedRole, setEditedRole] = useState<Role | null>(null);
  const { columns, mapping } = layout;
  const roles = Object.keys(roleLabels) as Role[];

  function getColumnName(role: Role): string | undefined {
    const columnIndex = mapping[role];
    return columnIndex === undefined ? undefined : columns[columnIndex].name;
  }

  /** A column has one role, so assigning it takes it from any other. */
  function assignColumn(role: Role, columnIndex: number | undefined): void {
    const nextMapping = { ...mapping };
    for (const otherRole of roles) {
      if (otherRole === role || mapping[otherRole] === columnIndex) delete nextMapping[otherRole];
    }
    if (columnIndex !== undefined) nextMapping[role] = columnIndex;
    setEditedRole(null);
    onChange(nextMapping);
  }

  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          icon="grid-outline"
          iconColor="violet"
          title="Columns"
          subtitle={roles.map(getColumnName).filter(Boolean).join(" · ") || "None chosen yet"}
          accessory={
            <Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="muted" size={16} />
          }
        />
      </Touchable>
      {isExpanded &&
        roles.map((role) => (
          <ListRow
            key={role}
            title={roleLabels[role]}
            value={getColumnName(role) ?? "Not used"}
            valueColor={mapping[role] === undefined ? "muted" : "accent"}
            onPress={() => setEditedRole(role)}
          />
        ))}
      {editedRole !== null && (
        <ColumnSheet
          title={roleLabels[editedRole]}
          columns={columns}
          selectedIndex={mapping[editedRole]}
          onSelect={(columnIndex) => assignColumn(editedRole, columnIndex)}
          onClose={() => setEditedRole(null)}
        />
      )}
    </>
  );
}
