import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { cardSurface, colors, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { CellContent } from './CellContent';
import { DetailList } from './DetailList';
import type { TableColumn, TableLayout } from './tableColumns';

interface TableRowProps<Item> extends TableLayout<Item> {
  item: Item;
  isLast: boolean;
}

/** Below this window width, the sidebar leaves too little room for seven columns. */
const TABLE_MIN_WINDOW_WIDTH = 1100;

function useIsTableLayout(): boolean {
  return useWindowDimensions().width >= TABLE_MIN_WINDOW_WIDTH;
}

export function TableHeader<Item>({ columns }: TableLayout<Item>): ReactElement | null {
  if (!useIsTableLayout()) return null;

  return (
    <View style={[styles.row, styles.header]}>
      {columns.map(({ title, flex = 1 }) => (
        <AppText key={title} variant="caption" color="textMuted" style={{ flex }}>
          {title}
        </AppText>
      ))}
    </View>
  );
}

/** A table row on a wide screen, and a card on a narrower one. */
export function TableRow<Item>({
  item,
  isLast,
  columns,
  renderCard = (cardItem) => renderDefaultCard(columns, cardItem),
  onRowPress,
}: TableRowProps<Item>): ReactElement {
  const isTableLayout = useIsTableLayout();
  const [isHovered, setIsHovered] = useState(false);
  const style = isTableLayout ? [styles.row, isLast && styles.lastRow] : styles.card;
  const content = isTableLayout ? renderCells(columns, item) : renderCard(item);

  if (!onRowPress) {
    return (
      <View role="group" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      style={[style, isHovered && styles.hovered]}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      onPress={() => onRowPress(item)}
    >
      {content}
    </Touchable>
  );
}

function renderCells<Item>(columns: TableColumn<Item>[], item: Item): ReactNode {
  return columns.map(({ title, flex = 1, renderCell }) => (
    <View key={title} style={{ flex }}>
      <CellContent value={renderCell(item)} />
    </View>
  ));
}

function renderDefaultCard<Item>([heading, ...others]: TableColumn<Item>[], item: Item): ReactNode {
  return (
    <>
      <CellContent isHeading value={heading?.renderCell(item)} />
      <DetailList
        details={others.map(({ title, renderCell }) => ({ label: title, value: renderCell(item) }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    ...cardSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 0,
  },
  header: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  card: {
    ...cardSurface,
    gap: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  hovered: { backgroundColor: colors.border },
});
