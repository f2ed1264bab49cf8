import { createContext, useState } from 'react';
import { Modal } from 'react-native';

/** Whether the sheet around a field is on screen yet; null outside a sheet. */
export const SheetShown = createContext(null);

const SheetModal = ({ children, ...props }) => {
  const [shown, setShown] = useState(false);
  return (
    <Modal {...props} onShow={() => setShown(true)}>
      <SheetShown value={shown}>{children}</SheetShown>
    </Modal>
  );
};

export default SheetModal;
