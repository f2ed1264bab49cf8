import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { sumOfRows } from '../../model/diary/waterAmount.js';
import { useTheme } from '../../styles/theme.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { entriesText } from '../../viewmodel/language/phrases.js';
import Card from '../common/Card.jsx';
import Icon from '../common/Icon.jsx';
import IconCircle from '../common/IconCircle.jsx';
import ListRow from '../common/ListRow.jsx';
import EntryRow from './EntryRow.jsx';

/** A day's water entries as one card, which opens to show each. */
const WaterCard = ({ entries }) => {
  const { colors } = useTheme();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const count = entries.length;
  const amount = format.water(sumOfRows(format.waterUnit, entries));
  return (
    <Card list>
      <ListRow
        start={<IconCircle category="water" />}
        title={t`Water, ${amount}`}
        detail={entriesText(count)}
        label={plural(count, { one: `# entry of water, ${amount}`, other: `# entries of water, ${amount}` })}
        end={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color={colors.muted} />}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && entries.map((entry) => <EntryRow key={entry.id} kind="water" entry={entry} divided />)}
    </Card>
  );
};

export default WaterCard;
