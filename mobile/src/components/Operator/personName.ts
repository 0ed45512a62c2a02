import { i18n } from '../../i18n';

/** A deleted account has an empty name. */
export function formatPersonName(name: string): string {
  return name || i18n.t('operator.deletedAccount');
}
