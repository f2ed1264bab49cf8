import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { statusIcons } from '../../styles/tokens.js';
import { dayStatusName } from '../../viewmodel/language/vocabulary.js';
import Chip from '../common/Chip.jsx';
import Sheet from '../common/Sheet.jsx';
import StatusChoice from './StatusChoice.jsx';

/** With `spelledOut`, an open day's chip names the action instead of the status. */
const StatusChip = ({ date, status, spelledOut = false }) => {
  const [choosing, setChoosing] = useState(false);
  const action = t`Mark done / rest day`;
  const handleClose = () => setChoosing(false);
  return (
    <>
      <Chip
        title={spelledOut && status === 'open' ? action : dayStatusName(status)}
        label={`${dayStatusName(status)}. ${action}`}
        icon={statusIcons[status]}
        endIcon="chevron-down"
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={action} subtitle={t`A note for yourself. It changes no figure.`} onClose={handleClose}>
          <StatusChoice date={date} status={status} onChosen={handleClose} />
        </Sheet>
      )}
    </>
  );
};

export default StatusChip;
