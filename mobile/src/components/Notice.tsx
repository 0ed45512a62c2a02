import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../i18n';
import { colors, radii, sizes, spacing, tones, type Tone } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column, Row } from './Flex';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

interface ErrorNoticeProps {
  /** A thrown error or an error code. Nothing is rendered while it is unset. */
  error: unknown;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  children,
}: NoticeProps): ReactElement {
  const Icon = icon ?? (tone === 'danger' ? CircleAlert : Info);
  const textColor = tones[tone].text;

  return (
    <Card tone={tone} style={styles.notice}>
      <Row
        accessible
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        align="flex-start"
      >
        <Icon size={sizes.icon} color={colors[textColor]} />
        <Column flex={1} gap="xxs">
          {title ? (
            <AppText variant="strong" color={textColor}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="caption">{message}</AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

export function ErrorNotice({ error }: ErrorNoticeProps): ReactElement | null {
  useTranslation();
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
});
