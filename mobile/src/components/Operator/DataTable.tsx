import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TableLayout } from './tableColumns';
import { TableHeader, TableRow } from './TableRow';

interface DataTableProps<Item> extends TableLayout<Item> {
  /** The accessible name of the table. */
  label: string;
  rows: Item[];
}

/** A short table that renders every row. `TablePage` holds a long one. */
export function DataTable<Item extends { id: string }>({
  label,
  rows,
  ...layout
}: DataTableProps<Item>): ReactElement {
  return (
    <View role="group" aria-label={label}>
      <TableHeader columns={layout.columns} />
      {rows.map((item, index) => (
        <TableRow key={item.id} item={item} isLast={index === rows.length - 1} {...layout} />
      ))}
    </View>
  );
}
