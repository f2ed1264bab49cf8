import { useState } from 'react';
import { DAY_STATUSES } from '../../model/basics/vocabulary.js';
import { statusIcons } from '../../styles/tokens.js';
import Chip from '../common/Chip.jsx';
import Sheet from '../common/Sheet.jsx';
import StatusChoice from './StatusChoice.jsx';

const ACTION = 'Mark done / rest day';

/** With `spelledOut`, an open day's chip names the action instead of the status. */
const StatusChip = ({ date, status, spelledOut = false }) => {
  const [choosing, setChoosing] = useState(false);
  const handleClose = () => setChoosing(false);
  return (
    <>
      <Chip
        title={spelledOut && status === 'open' ? ACTION : DAY_STATUSES[status]}
        label={`${DAY_STATUSES[status]}. ${ACTION}`}
        icon={statusIcons[status]}
        endIcon="chevron-down"
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={ACTION} subtitle="A note for yourself. It changes no figure." onClose={handleClose}>
          <StatusChoice date={date} status={status} onChosen={handleClose} />
        </Sheet>
      )}
    </>
  );
};

export default StatusChip;
