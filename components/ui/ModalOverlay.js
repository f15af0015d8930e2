import { Modal } from "react-native";

/** A transparent full-screen modal. Escape and Android's back button call `onClose`. */
export default function ModalOverlay({ label, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
