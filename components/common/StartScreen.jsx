import { Image, StyleSheet, Text, View } from 'react-native';
import mark from '../../assets/icons/mark.png';
import { type } from '../../styles/shared.js';
import { colors, space } from '../../styles/tokens.js';
import Button from './Button.jsx';
import Problem from './Problem.jsx';

/** The splash, which says why when the diary cannot be opened. */
const StartScreen = ({ problem, onRetry }) => (
  <View style={styles.screen}>
    <Image source={mark} alt="" style={styles.mark} />
    {problem && (
      <>
        <Text role="heading" aria-level={1} style={[type.title, type.centred]}>
          The diary could not be opened
        </Text>
        <Problem text={problem} style={[type.body, type.centred]} />
        <Text style={[type.muted, type.centred]}>Nothing was changed or removed.</Text>
        <Button title="Retry" onPress={onRetry} />
      </>
    )}
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', gap: space.m, padding: space.xl, backgroundColor: colors.page },
  mark: { width: 200, height: 200, alignSelf: 'center' },
});

export default StartScreen;
