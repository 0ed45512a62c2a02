import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

interface DialogLayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Shows `children` above every screen and every earlier dialog. */
export function DialogLayer({ label, onClose, children }: DialogLayerProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** Only iOS needs a host. See DialogLayer.ios.tsx. */
export function DialogLayerHost(): null {
  return null;
}
