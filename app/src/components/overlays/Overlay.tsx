import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';
import { useOverlay } from '../../hooks/useOverlay';
import { PrivacyCover } from '../layout/PrivacyCover';

interface OverlayProps extends PropsWithChildren {
  label: string;
  transparent?: boolean;
  /** For Back and Escape. */
  onClose(): void;
}

/** Lies over the whole screen. */
export function Overlay({
  label,
  transparent,
  onClose,
  children,
}: OverlayProps) {
  useOverlay(onClose);
  return (
    <Modal
      transparent={transparent}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
      <PrivacyCover />
    </Modal>
  );
}
