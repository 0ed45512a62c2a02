import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { i18n } from '../i18n';
import { confirmAction } from './ConfirmDialog';

/** Asks before the user leaves the screen while `hasUnsavedChanges` is true. */
export function useConfirmDiscard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: i18n.t('common.discard.title'),
      confirmLabel: i18n.t('common.discard.confirm'),
      cancelLabel: i18n.t('common.discard.cancel'),
      destructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
