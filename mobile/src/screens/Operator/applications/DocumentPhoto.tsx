import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Dialog } from '../../../components/Dialog';
import { Column } from '../../../components/Flex';
import { PrivatePhoto } from '../../../components/PrivatePhoto';
import { Touchable } from '../../../components/Touchable';
import { colors, radii } from '../../../theme';

interface DocumentPhotoProps {
  label: string;
  path: string;
  /** Also the photo's share of its row, so that photos side by side have the same height. */
  aspectRatio: number;
}

const ENLARGED_MAX_WIDTH = 1100;
const ENLARGED_HEIGHT_SHARE = 0.7;

export function DocumentPhoto({ label, path, aspectRatio }: DocumentPhotoProps): ReactElement {
  const { t } = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const height = useWindowDimensions().height * ENLARGED_HEIGHT_SHARE;

  return (
    <Column flex={aspectRatio} gap="xs">
      <Touchable
        aria-label={t('operator.applications.enlarge', { label })}
        onPress={() => setIsEnlarged(true)}
      >
        <PrivatePhoto
          path={path}
          label={label}
          contentFit="contain"
          style={[styles.photo, { aspectRatio }]}
        />
      </Touchable>
      <AppText variant="small" color="textMuted">
        {label}
      </AppText>
      {isEnlarged && (
        <Dialog title={label} maxWidth={ENLARGED_MAX_WIDTH} onClose={() => setIsEnlarged(false)}>
          <PrivatePhoto path={path} label={label} contentFit="contain" style={{ height }} />
        </Dialog>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radii.medium, backgroundColor: colors.background },
});
