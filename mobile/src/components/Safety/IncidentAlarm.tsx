import type { OperatorIncident } from '@adey/core';
import { useMutation } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import Siren from 'lucide-react-native/icons/siren';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { localNotifications } from '../../device/notifications';
import { raiseAlert, shouldUseNotification } from '../../device/raiseAlert';
import { startAlarm } from '../../device/sounds';
import { refreshIncidents, takeIncident, useOpenIncidents } from '../../hooks/useIncidents';
import { useServerEvent } from '../../hooks/useServerEvent';
import { getErrorMessage } from '../../i18n';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../Flex';
import { formatIncidentSummary, formatIncidentTitle } from './incidentFormat';

interface IncidentAlarmProps {
  onOpen: (incidentId: string) => void;
}

function isAlarming({ urgent, status }: OperatorIncident): boolean {
  return urgent && status === 'open';
}

/** The alarm cannot play in the background, where a notification replaces it. */
function updateNotification(incident: OperatorIncident): void {
  const { id } = incident;
  if (!isAlarming(incident)) {
    void localNotifications.dismiss(id);
  } else if (shouldUseNotification()) {
    raiseAlert({ id, title: formatIncidentTitle(incident), body: formatIncidentSummary(incident) });
  }
}

/**
 * Shows a bar and loops the alarm while any urgent incident is untaken. Mount it once above the
 * operator's pages: it also keeps every incident query current.
 */
export function IncidentAlarm({ onOpen }: IncidentAlarmProps): ReactElement | null {
  const { t } = useTranslation();
  const [incident, ...otherIncidents] = useOpenIncidents().filter(isAlarming);
  const taking = useMutation({
    mutationFn: takeIncident,
    onSettled: (_result, error, id) => {
      // When another operator took it first, the incident's page says who.
      if (!error?.isTransient) onOpen(id);
    },
  });
  const isSounding = incident !== undefined;

  // The system suspends the app and its socket soon after the screen turns off.
  useKeepAwake('incident-alarm', { suppressDeactivateWarnings: true });
  useEffect(() => void localNotifications.requestPermission(), []);
  useServerEvent('operator:incident', updateNotification);
  useServerEvent('operator:incident', () => void refreshIncidents());
  useEffect(() => (isSounding ? startAlarm() : undefined), [isSounding]);

  if (!incident) return null;
  const hasTakeFailed = taking.error?.isTransient && taking.variables === incident.id;

  return (
    <Row role="region" aria-label={t('incidents.alarm')} style={styles.bar}>
      <Siren size={24} color={colors.white} />
      <View accessible role="alert" style={styles.text}>
        <AppText variant="strong" color="white">
          {formatIncidentTitle(incident)}
          {otherIncidents.length > 0 &&
            ` · ${t('incidents.more', { value: otherIncidents.length })}`}
        </AppText>
        <AppText variant="caption" color="white">
          {hasTakeFailed ? getErrorMessage(taking.error) : formatIncidentSummary(incident)}
        </AppText>
      </View>
      <Button
        variant="secondary"
        size="small"
        label={t('incidents.take')}
        loading={taking.isPending}
        onPress={() => taking.mutate(incident.id)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.dangerFill,
  },
  text: { flex: 1 },
});
