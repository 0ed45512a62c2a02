import type { IsoTimestamp, TripMessage } from '@adey/core';
import { create } from 'zustand';
import { queryClient } from '../api/queryClient';
import { subscribeToServerEvent } from '../api/socket';
import { raiseAlert } from '../device/raiseAlert';
import { i18n } from '../i18n';
import { combineSubscriptions, type Unsubscribe } from '../utils/emitter';
import { resetStore } from './resetStore';
import { useSessionStore } from './sessionStore';

type SafetySheet =
  { type: 'safety'; isDeskAlerted?: boolean } | { type: 'messages'; tripId: string };

interface SafetyState {
  openSheet: SafetySheet | null;
  /** The time of the latest message that the user has seen, by trip id. */
  messagesReadAt: Record<string, IsoTimestamp>;
  /** The text of an unsent report, by trip id, so that closing the dialog does not lose it. */
  reportDrafts: Record<string, string>;
}

export const MESSAGES_QUERY_KEY = 'messages';
export const RIDE_CHECK_QUERY_KEY = 'rideCheck';

export const useSafetyStore = create<SafetyState>(() => ({
  openSheet: null,
  messagesReadAt: {},
  reportDrafts: {},
}));

export function showSheet(openSheet: SafetySheet): void {
  useSafetyStore.setState({ openSheet });
}

export function closeSheet(): void {
  useSafetyStore.setState({ openSheet: null });
}

export function markMessageRead({ tripId, createdAt }: TripMessage): void {
  useSafetyStore.setState(({ messagesReadAt }) => ({
    messagesReadAt: { ...messagesReadAt, [tripId]: createdAt },
  }));
}

export function saveReportDraft(tripId: string, text: string): void {
  useSafetyStore.setState(({ reportDrafts }) => ({
    reportDrafts: { ...reportDrafts, [tripId]: text },
  }));
}

/** A phrase is shown in the reader's language, and free text as it was typed. */
export function formatMessage({ phrase, text }: TripMessage): string {
  return phrase ? i18n.t(`safety.messages.phrases.${phrase}`) : (text ?? '');
}

export function startSafetyAlerts(): Unsubscribe {
  return combineSubscriptions(
    subscribeToServerEvent('trip:message', (message) => {
      void queryClient.invalidateQueries({ queryKey: [MESSAGES_QUERY_KEY, message.tripId] });
      if (message.sender === useSessionStore.getState().user?.role) return;
      raiseAlert({
        id: `${message.tripId}.message`,
        title: i18n.t(`safety.messages.from.${message.sender}`),
        body: formatMessage(message),
      });
    }),
    subscribeToServerEvent('trip:check', (check) => {
      queryClient.setQueryData([RIDE_CHECK_QUERY_KEY, check.tripId], check);
      raiseAlert({
        id: `${check.tripId}.check`,
        title: i18n.t('safety.check.title'),
        body: i18n.t(`safety.check.causes.${check.cause}`),
      });
    }),
    () => resetStore(useSafetyStore),
  );
}
