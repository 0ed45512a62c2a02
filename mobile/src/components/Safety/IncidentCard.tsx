import type { IncidentKind, OperatorIncident } from '@adey/core';
import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import RouteOff from 'lucide-react-native/icons/route-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Siren from 'lucide-react-native/icons/siren';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { callPhone } from '../../device/links';
import { takeIncident } from '../../hooks/useIncidents';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../Flex';
import { ErrorNotice } from '../Notice';
import { Touchable } from '../Touchable';
import { IncidentAge } from './IncidentAge';
import { formatIncidentSummary, formatIncidentTitle, getMainPerson } from './incidentFormat';

interface IncidentCardProps {
  incident: OperatorIncident;
  onOpen: () => void;
}

const KIND_ICONS: Record<IncidentKind, LucideIcon> = {
  sos: Siren,
  long_stop: Pause,
  off_route: RouteOff,
  silent_phone: WifiOff,
  unsafe: ShieldAlert,
  pin_locked: Lock,
  report: Flag,
};

export function IncidentCard({ incident, onOpen }: IncidentCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, kind, urgent, status, operatorName, createdAt } = incident;
  const taking = useMutation({ mutationFn: () => takeIncident(id), onSuccess: () => onOpen() });
  const phone = getMainPerson(incident)?.phone;
  const Icon = KIND_ICONS[urgent ? 'sos' : kind];

  return (
    <Card tone={urgent ? 'danger' : undefined} style={styles.card}>
      <Touchable onPress={() => onOpen()} style={styles.summary}>
        <Icon size={24} color={urgent ? colors.dangerText : colors.brand} />
        <View style={styles.fill}>
          <View style={styles.heading}>
            <AppText variant="strong" color={urgent ? 'dangerText' : 'text'}>
              {formatIncidentTitle(incident)}
            </AppText>
            <IncidentAge time={createdAt} />
          </View>
          <AppText variant="caption" color={urgent ? 'text' : 'textMuted'}>
            {formatIncidentSummary(incident)}
          </AppText>
          {status === 'taken' && (
            <AppText variant="label" color="online">
              {t('incidents.takenBy', { name: operatorName })}
            </AppText>
          )}
        </View>
      </Touchable>
      <ErrorNotice error={taking.error} />
      {urgent && (
        <Row gap="sm">
          {status === 'open' && (
            <Button
              variant="dangerFilled"
              size="small"
              label={t('incidents.take')}
              loading={taking.isPending}
              onPress={() => taking.mutate()}
              style={styles.fill}
            />
          )}
          {phone ? (
            <Button
              variant="danger"
              size="small"
              label={t('incidents.callHer')}
              onPress={() => callPhone(phone)}
              style={styles.fill}
            />
          ) : null}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  fill: { flex: 1 },
});
