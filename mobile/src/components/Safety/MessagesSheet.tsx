import { getFirstName, type Trip } from '@adey/core';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useTripMessages } from '../../hooks/useTripMessages';
import { closeSheet, formatMessage, markMessageRead } from '../../store/safetyStore';
import { useCurrentUser } from '../../store/sessionStore';
import { radii, spacing, tones } from '../../theme';
import { AppText } from '../AppText';
import { MapSheet } from '../MapSheet';
import { Notice } from '../Notice';
import { QueryFallback } from '../States';
import { MessageComposer } from './MessageComposer';

interface MessagesSheetProps {
  trip: Trip;
}

/** Leaves room for the phrases and the text field on a small phone. */
const HISTORY_HEIGHT_RATIO = 0.25;

function Conversation({ trip }: MessagesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatClock } = useTimeFormat();
  const role = useCurrentUser()?.role;
  const maxHeight = useWindowDimensions().height * HISTORY_HEIGHT_RATIO;
  const historyRef = useRef<ScrollView>(null);
  const query = useTripMessages(trip);
  const latestMessage = query.data?.at(-1);

  useEffect(() => {
    if (latestMessage) markMessageRead(latestMessage);
  }, [latestMessage]);

  if (query.error?.code === 'booked_by_phone')
    return <Notice message={t('safety.messages.callInstead')} />;
  if (!query.data) return <QueryFallback query={query} />;

  return (
    <>
      <ScrollView
        ref={historyRef}
        nestedScrollEnabled
        role="log"
        tabIndex={0}
        style={{ maxHeight }}
        contentContainerStyle={styles.history}
        onContentSizeChange={() => historyRef.current?.scrollToEnd({ animated: false })}
      >
        {!latestMessage && (
          <AppText variant="caption" color="textMuted">
            {t('safety.messages.empty')}
          </AppText>
        )}
        {query.data.map((message) => (
          <View
            key={message.id}
            style={[styles.bubble, message.sender === role && styles.ownBubble]}
          >
            <AppText>{formatMessage(message)}</AppText>
            <AppText variant="small" color="textMuted">
              {formatClock(message.createdAt)}
            </AppText>
          </View>
        ))}
      </ScrollView>
      <MessageComposer tripId={trip.id} isDriver={role === 'driver'} />
    </>
  );
}

export function MessagesSheet({ trip }: MessagesSheetProps): ReactElement {
  const isDriver = useCurrentUser()?.role === 'driver';
  const otherName = isDriver ? trip.passenger.firstName : getFirstName(trip.driver?.name ?? '');

  return (
    <MapSheet modal label={otherName} onClose={closeSheet}>
      <Conversation trip={trip} />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  history: { gap: spacing.sm },
  bubble: {
    maxWidth: '85%',
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: tones.neutral.surface,
  },
  ownBubble: { alignSelf: 'flex-end', backgroundColor: tones.brand.surface },
});
