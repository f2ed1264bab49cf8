import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { describeGradeMix } from '../../viewmodel/foods/gradeWords.js';
import { addGlass } from '../../viewmodel/day/day.js';
import Touch from '../common/Touch.jsx';

/** Opens a tile's logger for the date; holding the water tile adds a glass. */
const TileTouch = ({ face, date, ...props }) => {
  const navigation = useNavigation();
  const holding = face.category === 'water' && {
    onLongPress: () => addGlass(date),
    accessibilityHint: t`Hold to add a glass`,
  };
  return (
    <Touch
      label={face.label}
      onPress={() => navigation.navigate(face.route, { date, ...face.params })}
      accessibilityHint={face.mix && !face.alsoSaid ? describeGradeMix(face.mix) : undefined}
      {...holding}
      {...props}
    />
  );
};

export default TileTouch;
