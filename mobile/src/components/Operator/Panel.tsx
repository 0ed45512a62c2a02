import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Flex';

interface PanelProps {
  title?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Panel({ title, actions, children }: PanelProps): ReactElement {
  return (
    <Card role="group" aria-label={title}>
      {title ? (
        <Row wrap justify="space-between">
          <AppText role="heading" aria-level={2} variant="button" style={styles.title}>
            {title}
          </AppText>
          {actions}
        </Row>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
