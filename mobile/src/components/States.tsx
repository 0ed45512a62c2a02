import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../i18n';
import { cardSurface, colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & { refetch: () => unknown };
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.brand} />
    </View>
  );
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <View style={styles.icon}>
        <Icon size={30} color={colors.brand} />
      </View>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CloudOff} title={t('common.loadFailed')} message={getErrorMessage(error)}>
      <Button
        variant="secondary"
        size="small"
        label={t('common.retry')}
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}

/** The loading, offline or error state of a query that has no data. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  const error = query.fetchStatus === 'paused' ? 'network_error' : query.error;
  if (!error || query.fetchStatus === 'fetching') return <LoadingState />;
  return <ErrorState error={error} onRetry={query.refetch} />;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  icon: { ...cardSurface, padding: 20, borderRadius: radii.pill },
  message: { maxWidth: 360 },
});
