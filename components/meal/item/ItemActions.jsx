import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { unsplitItem } from '../../../model/meals/itemEdits.js';
import { siblingsOf } from '../../../model/meals/tree.js';
import { makeStyles, useTheme } from '../../../styles/theme.js';
import { space } from '../../../styles/tokens.js';
import { changeItem, separate } from '../../../viewmodel/meal/itemActions.js';
import { useMeal, useMealDraft } from '../../../viewmodel/meal/mealDraft.js';
import { useCanMove } from '../../../viewmodel/meal/moving.js';
import Icon from '../../common/Icon.jsx';
import Touch from '../../common/Touch.jsx';
import CombineSheet from './CombineSheet.jsx';
import MoveSheet from './MoveSheet.jsx';
import SplitSheet from './SplitSheet.jsx';

const Action = ({ icon, title, ...props }) => {
  const { surface, type } = useTheme();
  const styles = useStyles();
  return (
    <Touch style={[surface.card, styles.action]} {...props}>
      <Icon name={icon} />
      <Text style={[type.muted, type.centred, styles.title]}>{title}</Text>
    </Touch>
  );
};

const ItemActions = ({ item, onRemove, onCombined, onMoved }) => {
  const styles = useStyles();
  const meal = useMeal();
  const [sheet, setSheet] = useState(null);
  const siblings = useMealDraft((draft) => siblingsOf(draft.items, item.id));
  const canMove = useCanMove(item);
  const handleClose = () => setSheet(null);
  return (
    <View style={styles.actions}>
      {item.kind === 'food' && <Action icon="git-branch-outline" title={t`Split`} onPress={() => setSheet('split')} />}
      {item.kind === 'split' && (
        <Action
          icon="return-up-back-outline"
          title={t`Undo split`}
          onPress={() => changeItem(meal, item.id, unsplitItem)}
        />
      )}
      {item.kind === 'combined' && (
        <Action icon="git-branch-outline" title={t`Take apart`} onPress={() => separate(meal, item.id)} />
      )}
      {siblings.length > 1 && (
        <Action icon="git-merge-outline" title={t`Combine`} onPress={() => setSheet('combine')} />
      )}
      {canMove && <Action icon="arrow-forward-outline" title={t`Move`} onPress={() => setSheet('move')} />}
      <Action icon="trash-outline" title={t`Remove`} onPress={onRemove} />
      {sheet === 'move' && <MoveSheet item={item} onClose={handleClose} onMoved={onMoved} />}
      {sheet === 'split' && <SplitSheet item={item} onClose={handleClose} />}
      {sheet === 'combine' && (
        <CombineSheet item={item} siblings={siblings} onClose={handleClose} onCombined={onCombined} />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  action: {
    flexGrow: 1,
    minWidth: 60,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.m,
  },
  title: { color: colors.text },
}));

export default ItemActions;
