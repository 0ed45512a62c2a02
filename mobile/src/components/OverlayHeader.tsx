import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Row } from './Flex';
import { IconButton } from './IconButton';

interface OverlayHeaderProps {
  title: string;
  onClose?: () => void;
}

export function OverlayHeader({ title, onClose }: OverlayHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <IconButton
        variant="plain"
        icon={X}
        color="textMuted"
        label={t('common.close')}
        onPress={() => onClose?.()}
        style={styles.closeButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  closeButton: { marginRight: -spacing.sm },
});
