import { SECOND_MS, type OpenPreOrder } from '@adey/core';
import { useMutation } from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PreOrderCard } from '../../components/Driver/PreOrderCard';
import { ErrorNotice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useOpenPreOrders } from '../../hooks/useOpenPreOrders';
import { formatKm } from '../../i18n';
import { useIsOffline } from '../../store/connectionStore';
import { claimPreOrder } from '../../store/tripActions';
import type { DriverScreenProps } from './routes';

const REFETCH_INTERVAL_MS = 30 * SECOND_MS;

export function ScheduledOffersScreen({
  navigation,
}: DriverScreenProps<'ScheduledOffers'>): ReactElement {
  const { t } = useTranslation();
  const preOrders = useOpenPreOrders(REFETCH_INTERVAL_MS);
  const isOffline = useIsOffline();
  const claim = useMutation({ mutationFn: claimPreOrder });

  function renderPreOrder({ item }: { item: OpenPreOrder }): ReactElement {
    return (
      <PreOrderCard
        preOrder={item}
        pickupDetail={t('driver.offer.distance', { km: formatKm(item.pickupKm) })}
      >
        <Button
          label={t('driver.preOrders.claim')}
          disabled={isOffline || claim.isPending}
          loading={claim.isPending && claim.variables === item.id}
          onPress={() => claim.mutate(item.id, { onSuccess: () => navigation.replace('Schedule') })}
        />
      </PreOrderCard>
    );
  }

  return (
    <Screen title={t('driver.preOrders.title')} onBack={navigation.goBack} scrollable={false}>
      {preOrders.items.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {t('driver.preOrders.intro')}
        </AppText>
      )}
      <ErrorNotice error={claim.error} />
      <PagedList
        query={preOrders}
        keyExtractor={({ id }) => id}
        renderItem={renderPreOrder}
        emptyState={
          <EmptyState
            icon={CalendarClock}
            title={t('driver.preOrders.empty.title')}
            message={t('driver.preOrders.empty.message')}
          />
        }
      />
    </Screen>
  );
}
