import type { ReactElement, ReactNode } from 'react';
import { Card } from '../Card';
import { Row } from '../Flex';
import { SectionHeading } from './SectionHeading';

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
          <SectionHeading title={title} />
          {actions}
        </Row>
      ) : null}
      {children}
    </Card>
  );
}
