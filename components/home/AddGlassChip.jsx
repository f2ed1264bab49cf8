import { t } from '@lingui/core/macro';
import { useTheme } from '../../styles/theme.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { addGlass } from '../../viewmodel/day/day.js';
import { useSettings } from '../../viewmodel/settings/settings.js';
import Chip from '../common/Chip.jsx';

const AddGlassChip = ({ date }) => {
  const { categoryColors } = useTheme();
  const glass = useFormat().water(useSettings((settings) => settings.glassMl));
  return (
    <Chip
      repeats
      icon="add"
      iconColor={categoryColors.water}
      title={t`Glass`}
      label={t`Add a glass of water, ${glass}`}
      onPress={() => addGlass(date)}
    />
  );
};

export default AddGlassChip;
