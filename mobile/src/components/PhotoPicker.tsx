import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import IdCard from 'lucide-react-native/icons/id-card';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UploadFile } from '../api/multipart';
import { choosePhoto, requestCameraPermission, takePhoto } from '../device/photoPicker';
import { colors, radii } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { FieldError } from './FieldError';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { PrivatePhoto } from './PrivatePhoto';

interface PhotoPickerProps {
  label: string;
  hint?: string;
  kind: 'portrait' | 'document';
  value: UploadFile | null;
  /** The photo on the server, shown until `value` is set. */
  savedPhotoUrl?: string | null;
  onChange: (photo: UploadFile) => void;
  onRemove?: () => void;
  /** Awaited before the picker opens, since Android may kill the app while it is open. */
  onBeforeOpen?: () => Promise<void> | void;
  /** An error code or translated text. */
  error?: string;
}

const ACTIONS = [
  { action: 'take', icon: Camera },
  { action: 'choose', icon: ImageIcon },
] as const;

export function PhotoPicker({
  label,
  hint,
  kind,
  value,
  savedPhotoUrl,
  onChange,
  onRemove,
  onBeforeOpen,
  error,
}: PhotoPickerProps): ReactElement {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<'cameraDenied' | 'failed' | null>(null);
  const PlaceholderIcon = kind === 'portrait' ? UserRound : IdCard;

  async function openPicker(action: 'take' | 'choose'): Promise<void> {
    setFailure(null);
    if (action === 'take' && !(await requestCameraPermission())) {
      setFailure('cameraDenied');
      return;
    }
    await onBeforeOpen?.();
    const photo = await (action === 'take' ? takePhoto(kind === 'portrait') : choosePhoto());
    if (photo) onChange(photo);
  }

  return (
    <Card>
      <Row gap="lg">
        <View style={[styles.preview, styles[kind]]}>
          <PlaceholderIcon size={32} color={colors.textMuted} />
          {value && (
            <Image
              source={value.uri}
              accessible
              accessibilityLabel={label}
              style={StyleSheet.absoluteFill}
            />
          )}
          {!value && savedPhotoUrl ? (
            <PrivatePhoto path={savedPhotoUrl} label={label} style={StyleSheet.absoluteFill} />
          ) : null}
        </View>
        <Column flex={1} gap="xxs">
          <AppText variant="strong">{label}</AppText>
          {hint ? (
            <AppText variant="caption" color="textMuted">
              {hint}
            </AppText>
          ) : null}
        </Column>
        {onRemove && (
          <IconButton
            variant="plain"
            icon={Trash}
            color="textMuted"
            label={t('common.photo.remove')}
            onPress={onRemove}
          />
        )}
      </Row>
      <Row gap="sm" wrap>
        {ACTIONS.map(({ action, icon }) => (
          <Button
            key={action}
            variant="secondary"
            size="small"
            icon={icon}
            label={t(`common.photo.${action}`)}
            aria-label={t('common.photo.action', { action: t(`common.photo.${action}`), label })}
            onPress={() => openPicker(action).catch(() => setFailure('failed'))}
            style={styles.button}
          />
        ))}
      </Row>
      <FieldError error={failure ? t(`common.photo.${failure}`) : error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  portrait: { width: 72, borderRadius: radii.pill },
  document: { width: 104, borderRadius: radii.medium },
  button: { flexGrow: 1 },
});
