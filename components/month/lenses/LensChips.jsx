import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { LENSES } from '../../../model/diary/month/lenses.js';
import { useTheme } from '../../../styles/theme.js';
import { categoryIcons } from '../../../styles/tokens.js';
import { useReducedMotion } from '../../../viewmodel/common/appearance.js';
import { useLenses } from '../../../viewmodel/month/lens.js';
import { lensName } from '../../../viewmodel/month/lensWords.js';
import Chip from '../../common/Chip.jsx';
import ChipScroller from '../../common/ChipScroller.jsx';

const OWN_ICONS = { logged: 'apps', grades: 'nutrition' };

/** The chosen lens moves to the middle, which also shows that the line goes on. */
const LensChips = ({ lens, onChange }) => {
  const { categoryColors, colors } = useTheme();
  const lenses = useLenses();
  const { width } = useWindowDimensions();
  const reducedMotion = useReducedMotion();
  const scroller = useRef(null);
  const middles = useRef({});
  const centre = (option, animated) =>
    scroller.current?.scrollTo({ x: Math.max(0, (middles.current[option] ?? 0) - width / 2), animated });
  const handleLayout = (option, { layout }) => {
    middles.current[option] = layout.x + layout.width / 2;
    if (option === lens) centre(option, false);
  };
  const handlePress = (option) => {
    centre(option, !reducedMotion);
    onChange(option);
  };
  return (
    <ChipScroller ref={scroller} role="group" aria-label={t`Lens`} onContentSizeChange={() => centre(lens, false)}>
      {lenses.map((option) => (
        <Chip
          key={option}
          title={lensName(option)}
          icon={OWN_ICONS[option] ?? categoryIcons[LENSES[option].category]}
          iconColor={categoryColors[LENSES[option].category] ?? colors.muted}
          selected={option === lens}
          onLayout={({ nativeEvent }) => handleLayout(option, nativeEvent)}
          onPress={() => handlePress(option)}
        />
      ))}
    </ChipScroller>
  );
};

export default LensChips;
