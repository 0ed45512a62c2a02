import type { TimelineEntry } from '@adey/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Flex';
import { formatPersonName } from '../../../components/Operator/personName';
import { formatReason } from '../../../components/Operator/TripTimeline';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { i18n } from '../../../i18n';
import { formatMessage } from '../../../store/safetyStore';

interface IncidentTimelineProps {
  entries: TimelineEntry[];
}

function describeEntry(entry: TimelineEntry): { title: string; detail?: string | null } {
  switch (entry.type) {
    case 'transition':
      return {
        title: i18n.t('incidents.timeline.transition', {
          status: i18n.t(`trip.status.${entry.status}`),
        }),
        detail: entry.reason && formatReason(entry.reason),
      };
    case 'ride_check':
      return {
        title: i18n.t(`incidents.timeline.asked.${entry.party}`),
        detail: i18n.t(`incidents.timeline.answers.${entry.answer ?? 'none'}`),
      };
    case 'message':
      return {
        title: i18n.t(`safety.messages.from.${entry.message.sender}`),
        detail: formatMessage(entry.message),
      };
    case 'note':
      return {
        title: i18n.t('incidents.timeline.note', { name: formatPersonName(entry.operatorName) }),
        detail: entry.text,
      };
    case 'taken':
    case 'closed':
      return {
        title: i18n.t(`incidents.timeline.${entry.type}`, {
          name: formatPersonName(entry.operatorName),
        }),
      };
    default:
      return { title: i18n.t(`incidents.timeline.${entry.type}`) };
  }
}

export function IncidentTimeline({ entries }: IncidentTimelineProps): ReactElement {
  const { formatClock } = useTimeFormat();

  return (
    <Column role="list">
      {entries.map((entry, index) => {
        const { title, detail } = describeEntry(entry);
        return (
          <Row key={index} role="listitem" align="flex-start">
            <AppText variant="caption" color="textMuted" style={styles.time}>
              {formatClock(entry.at)}
            </AppText>
            <View style={styles.description}>
              <AppText variant="label" color={entry.type === 'opened' ? 'dangerText' : 'text'}>
                {title}
              </AppText>
              {detail ? (
                <AppText variant="caption" color="textMuted" selectable>
                  {detail}
                </AppText>
              ) : null}
            </View>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 42 },
  description: { flex: 1 },
});
