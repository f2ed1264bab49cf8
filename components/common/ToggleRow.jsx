import { colors } from '../../styles/tokens.js';
import Icon from './Icon.jsx';
import ListRow from './ListRow.jsx';

const ToggleRow = ({ value, onChange, ...props }) => (
  <ListRow
    role="checkbox"
    aria-checked={value}
    onPress={() => onChange(!value)}
    end={<Icon name={value ? 'checkbox' : 'square-outline'} size={26} color={value ? colors.active : colors.muted} />}
    {...props}
  />
);

export default ToggleRow;
