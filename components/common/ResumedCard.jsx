import { t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { radius, space } from '../../styles/tokens.js';
import Button from '../common/Button.jsx';

const wordsFor = ({ outdated }, changes) => {
  if (outdated) return t`These changes are not saved yet, and the saved version may have changed since.`;
  return changes ? t`These changes are not saved yet.` : t`This is the entry that you left unfinished.`;
};

/** Says that a draft was resumed, so that nothing is added to one unawares. With `changes`, it is of something saved. */
const ResumedCard = ({ draft, changes, onDiscarded, onStartNew }) => {
  const { type } = useTheme();
  const styles = useStyles();
  if (!draft.resumed) return null;
  const handleDiscard = async () => (await draft.discard()) && onDiscarded();
  return (
    <View role="status" style={styles.card}>
      <Text style={type.body}>{wordsFor(draft, changes)}</Text>
      <View style={[layout.wrap, styles.actions]}>
        <Button kind="link" title={t`Discard`} onPress={handleDiscard} />
        {onStartNew && (
          <Button kind="link" title={t`Keep it and start another`} style={styles.long} onPress={onStartNew} />
        )}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  card: {
    paddingHorizontal: space.l,
    paddingTop: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.actionTint,
  },
  actions: { columnGap: space.xl, rowGap: 0 },
  long: { maxWidth: '100%' },
}));

export default ResumedCard;
