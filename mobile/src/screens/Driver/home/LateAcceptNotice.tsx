import { SECOND_MS } from '@adey/core';
import { useMutationState } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';

import { ErrorNotice } from '../../../components/Notice';

export const ACCEPT_MUTATION_KEY = ['acceptOffer'];
const NOTICE_DURATION_MS = 6 * SECOND_MS;

/** Explains an Accept that came too late, after which the offer's own sheet is gone. */
export function LateAcceptNotice(): ReactElement {
  const refusalCount = useMutationState({
    filters: {
      mutationKey: ACCEPT_MUTATION_KEY,
      predicate: ({ state }) => state.error?.code === 'offer_closed',
    },
  }).length;
  const [dismissedCount, setDismissedCount] = useState(refusalCount);

  useEffect(() => {
    const timer = setTimeout(() => setDismissedCount(refusalCount), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [refusalCount]);

  return <ErrorNotice error={refusalCount > dismissedCount ? 'offer_closed' : null} />;
}
