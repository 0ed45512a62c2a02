import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { MAPBOX_ATTRIBUTION, OPENSTREETMAP_ATTRIBUTION } from '../../settings';

interface CreditsDialogProps {
  onClose: () => void;
}

const CREDITS = [
  {
    key: 'openStreetMap',
    name: OPENSTREETMAP_ATTRIBUTION,
    url: 'https://www.openstreetmap.org/copyright',
  },
  { key: 'mapbox', name: MAPBOX_ATTRIBUTION, url: 'https://www.mapbox.com/about/maps' },
  { key: 'fonts', name: 'Inter, Noto Sans Ethiopic', url: 'https://openfontlicense.org' },
] as const;

export function CreditsDialog({ onClose }: CreditsDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog title={t('settings.credits.title')} onClose={onClose}>
      {CREDITS.map(({ key, name, url }) => (
        <ListRow
          key={key}
          role="link"
          title={name}
          subtitle={t(`settings.credits.${key}`)}
          onPress={() => Linking.openURL(url)}
        />
      ))}
    </Dialog>
  );
}
