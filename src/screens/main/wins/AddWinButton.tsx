import {memo, useState} from 'react';
import {Chip} from '../../../components/Chip';
import {WinSheet} from './WinSheet';

/** A header pill that opens the sheet for a new win. */
export const AddWinButton = memo(() => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip title="Add a win" icon="plus" onPress={() => setIsOpen(true)} />
      {isOpen && <WinSheet onClose={() => setIsOpen(false)} />}
    </>
  );
});
