import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../api/apiError';
import { AppText } from '../../../components/AppText';
import { PresenceProblemNotice } from '../../../components/Driver/PresenceProblemNotice';
import { Column, Row } from '../../../components/Flex';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { Toggle } from '../../../components/Toggle';
import { useIsOffline } from '../../../store/connectionStore';
import { goOffline, goOnline } from '../../../store/presenceActions';
import { usePresenceStore, type PresenceProblem } from '../../../store/presenceStore';
import { NotificationsNotice } from './NotificationsNotice';

interface OnlineToggleProps {
  isApproved: boolean;
}

interface Availability {
  status: 'online' | 'notReceiving' | 'offline' | 'disconnected';
  problem: PresenceProblem | null;
}

function useAvailability(): Availability {
  const { isOnline, problem } = usePresenceStore();
  const isDisconnected = useIsOffline();
  if (!isOnline) return { status: isDisconnected ? 'disconnected' : 'offline', problem: null };
  if (isDisconnected) return { status: 'notReceiving', problem: 'server_unreachable' };
  // `background_stopped` is in the past: offers arrive again while the app is in the foreground.
  const isReceiving = problem === null || problem === 'background_stopped';
  return { status: isReceiving ? 'online' : 'notReceiving', problem };
}

/** The Online toggle, with whether offers can reach the driver and, if not, why. */
export function OnlineToggle({ isApproved }: OnlineToggleProps): ReactElement {
  const { t } = useTranslation();
  const { isOnline, offlineReason } = usePresenceStore();
  const { status, problem } = useAvailability();
  const presenceChange = useMutation({ mutationFn: changePresence });

  async function changePresence(shouldBeOnline: boolean): Promise<void> {
    if (!shouldBeOnline) return goOffline();
    // Checked here too, so that an applicant is not asked for a permission that she cannot use.
    if (!isApproved) throw new ApiError('not_approved', 'The application is not approved.');
    return goOnline();
  }

  function renderNotice(): ReactElement | null {
    const { error } = presenceChange;
    if (problem) return <PresenceProblemNotice problem={problem} />;
    if (error?.code === 'location_denied') return <PresenceProblemNotice problem={error.code} />;
    if (error) return <ErrorNotice error={error} />;
    if (isOnline) return <NotificationsNotice />;
    if (offlineReason !== 'missed_offers') return null;
    return (
      <Notice
        tone="brand"
        title={t('driver.presence.missedOffers.title')}
        message={t('driver.presence.missedOffers.message')}
      />
    );
  }

  return (
    <>
      <Row>
        <Column flex={1} gap="xxs" aria-live="polite">
          <AppText
            role="heading"
            variant="title"
            color={status === 'notReceiving' ? 'dangerText' : 'text'}
          >
            {t(`driver.home.${status}.title`)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t(`driver.home.${status}.detail`)}
          </AppText>
        </Column>
        <Toggle
          size="large"
          label={t('driver.home.toggle')}
          value={isOnline}
          color={status === 'notReceiving' ? 'brand' : 'online'}
          disabled={status === 'disconnected'}
          loading={presenceChange.isPending}
          onChange={(value) => presenceChange.mutate(value)}
        />
      </Row>
      {renderNotice()}
    </>
  );
}
