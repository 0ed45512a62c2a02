import type { ReactNode } from 'react';

export interface TableColumn<Item> {
  title: string;
  /** The column's share of the table's width. Defaults to 1. */
  flex?: number;
  renderCell: (item: Item) => ReactNode;
}

export interface TableLayout<Item> {
  columns: TableColumn<Item>[];
  /** Replaces the default phone card, which lists each column under the first. */
  renderCard?: (item: Item) => ReactNode;
  /** Makes each row a button, so its cells must then hold no controls. */
  onRowPress?: (item: Item) => void;
}
