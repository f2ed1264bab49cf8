import { useTheme } from '../../styles/theme.js';
import Icon from './Icon.jsx';
import ListRow from './ListRow.jsx';

const ToggleRow = ({ value, onChange, ...props }) => {
  const { colors } = useTheme();
  return (
    <ListRow
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={<Icon name={value ? 'checkbox' : 'square-outline'} size={26} color={value ? colors.active : colors.muted} />}
      {...props}
    />
  );
};

export default ToggleRow;
