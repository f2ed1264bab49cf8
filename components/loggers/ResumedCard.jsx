import { StyleSheet, Text, View } from 'react-native';
import { layout, type } from '../../styles/shared.js';
import { colors, radius, space } from '../../styles/tokens.js';
import Button from '../common/Button.jsx';

/** Says that the form holds a draft, so that nothing is added to one unawares. */
const ResumedCard = ({ form }) => (
  <View role="status" style={styles.card}>
    <Text style={type.body}>
      {form.opened.entry ? 'These changes are not saved yet.' : 'This is the entry that you left unfinished.'}
    </Text>
    <View style={[layout.wrap, styles.actions]}>
      <Button kind="link" title="Discard" onPress={form.discard} />
      {form.startNew && (
        <Button kind="link" title="Keep it and start another" style={styles.long} onPress={form.startNew} />
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.l,
    paddingTop: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.actionTint,
  },
  actions: { columnGap: space.xl, rowGap: 0 },
  long: { maxWidth: '100%' },
});

export default ResumedCard;
