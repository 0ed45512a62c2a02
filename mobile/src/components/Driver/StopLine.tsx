import type { LocalizedStop } from '@adey/core';
import type { ReactElement, ReactNode } from 'react';

import { useStopFormat } from '../../hooks/useStopFormat';
import { AppText } from '../AppText';
import { Column, Row } from '../Flex';
import { StopSymbol } from '../Trip/StopSymbol';

interface StopLineProps {
  kind: 'pickup' | 'destination';
  stop: LocalizedStop;
  detail?: string | null;
  /** Shown after the address. */
  children?: ReactNode;
}

export function StopLine({ kind, stop, detail, children }: StopLineProps): ReactElement {
  const { formatAddress } = useStopFormat();

  return (
    <Row>
      <StopSymbol kind={kind} />
      <Column flex={1} gap="xxs">
        <AppText variant="strong">{formatAddress(stop)}</AppText>
        {detail ? (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}
