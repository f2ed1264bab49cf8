import { t } from '@lingui/core/macro';
import { StyleSheet, Text, View } from 'react-native';
import { layout } from '../../../styles/shared.js';
import { useTheme } from '../../../styles/theme.js';
import { TARGET, space } from '../../../styles/tokens.js';
import { setAside } from '../../../viewmodel/meal/itemActions.js';
import { useMeal } from '../../../viewmodel/meal/mealDraft.js';
import Chip from '../../common/Chip.jsx';
import Touch from '../../common/Touch.jsx';
import RowBand from './RowBand.jsx';

/** Words that match no food. A tap on them opens the editor, where they can be given nutrients. */
const UnknownRow = ({ item, open, onFind, depth, divided }) => {
  const { type } = useTheme();
  const meal = useMeal();
  const { label } = item;
  return (
    <RowBand inDoubt depth={depth} divided={divided}>
      <View style={[layout.spread, styles.row]}>
        <Touch {...open} style={[layout.shrink, styles.words]}>
          <Text style={type.strong}>{t`“${label}”`}</Text>
          {item.line && <Text style={type.muted}>{item.line}</Text>}
        </Touch>
        <View style={[layout.wrap, layout.shrink]}>
          <Chip title={t`Find a food`} label={t`Find a food for ${label}`} onPress={onFind} />
          <Chip title={t`Not a food`} label={t`Not a food: ${label}`} onPress={() => setAside(meal, item)} />
        </View>
      </View>
    </RowBand>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: space.s },
  words: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
});

export default UnknownRow;
