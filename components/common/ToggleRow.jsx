import { useTheme } from '../../styles/theme.js';
import Icon from './Icon.jsx';
import ListRow from './ListRow.jsx';

const ICONS = { checkbox: ['square-outline', 'checkbox'], radio: ['radio-button-off', 'radio-button-on'] };

const ToggleRow = ({ role = 'checkbox', value, onChange, ...props }) => {
  const { colors } = useTheme();
  return (
    <ListRow
      role={role}
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={<Icon name={ICONS[role][value ? 1 : 0]} size={26} color={value ? colors.active : colors.muted} />}
      {...props}
    />
  );
};

export default ToggleRow;
