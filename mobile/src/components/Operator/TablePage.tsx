import type { LucideIcon } from 'lucide-react-native';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { spacing } from '../../theme';
import { Column } from '../Flex';
import { PagedList } from '../PagedList';
import { EmptyState } from '../States';
import { OperatorPage, type OperatorPageProps } from './OperatorPage';
import type { TableLayout } from './tableColumns';
import { TableHeader, TableRow } from './TableRow';

interface TablePageProps<Item>
  extends Pick<OperatorPageProps, 'title' | 'actions' | 'onBack'>, TableLayout<Item> {
  /** Scrolls with the rows, above them. */
  header?: ReactNode;
  query: PagedQuery<Item>;
  emptyIcon?: LucideIcon;
  emptyTitle: string;
  emptyMessage?: string;
}

/** A page that holds one virtualised, paged table. */
export function TablePage<Item extends { id: string }>({
  title,
  actions,
  onBack,
  header,
  query,
  emptyIcon = Inbox,
  emptyTitle,
  emptyMessage,
  ...layout
}: TablePageProps<Item>): ReactElement {
  const rowCount = query.items.length;

  return (
    <OperatorPage title={title} actions={actions} onBack={onBack} scrollable={false}>
      <PagedList
        query={query}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <TableRow item={item} isLast={index === rowCount - 1} {...layout} />
        )}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <>
            {header ? <Column style={styles.header}>{header}</Column> : null}
            {rowCount > 0 && <TableHeader columns={layout.columns} />}
          </>
        }
        emptyState={<EmptyState icon={emptyIcon} title={emptyTitle} message={emptyMessage} />}
      />
    </OperatorPage>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
