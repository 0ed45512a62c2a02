import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../Flex';

interface FilterBarProps {
  searchField: ReactElement;
  /** Chips: beside the search field where they fit, and below it otherwise. */
  children: ReactNode;
}

export function FilterBar({ searchField, children }: FilterBarProps): ReactElement {
  return (
    <Row wrap>
      <View style={styles.search}>{searchField}</View>
      <View style={styles.chips}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexBasis: 260 },
  chips: { maxWidth: '100%' },
});
