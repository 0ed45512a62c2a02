import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Column, Row } from '../Flex';
import { CellContent } from './CellContent';

interface DetailListProps {
  details: { label: string; value: ReactNode }[];
}

export function DetailList({ details }: DetailListProps): ReactElement {
  return (
    <Row wrap align="flex-start">
      {details.map(({ label, value }) => (
        <Column key={label} gap="xxs" style={styles.detail}>
          <AppText variant="small" color="textMuted">
            {label}
          </AppText>
          <CellContent value={value} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Two to a line, unless a value needs the whole line.
  detail: { minWidth: '46%', maxWidth: '100%' },
});
