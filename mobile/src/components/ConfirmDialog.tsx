import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Column } from './Flex';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmStore = create<{ request: ConfirmRequest | null }>(() => ({ request: null }));

function settleRequest(isConfirmed: boolean): void {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ request: null });
}

export function dismissConfirmDialog(): void {
  settleRequest(false);
}

/** Opens the confirmation dialog, and resolves to whether the user confirmed. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  dismissConfirmDialog();
  return new Promise((resolve) => useConfirmStore.setState({ request: { ...options, resolve } }));
}

/** Renders the pending `confirmAction` request. Mounted once, at the root. */
export function ConfirmDialog(): ReactElement | null {
  const { t } = useTranslation();
  const request = useConfirmStore((state) => state.request);
  if (!request) return null;

  return (
    <Dialog title={request.title} message={request.message} onClose={dismissConfirmDialog}>
      <Column gap="sm">
        <Button
          variant={request.destructive ? 'dangerFilled' : 'primary'}
          label={request.confirmLabel}
          onPress={() => settleRequest(true)}
        />
        <Button
          variant="secondary"
          label={request.cancelLabel ?? t('common.back')}
          onPress={dismissConfirmDialog}
        />
      </Column>
    </Dialog>
  );
}
