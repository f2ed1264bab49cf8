import { StyleSheet, Text, View } from 'react-native';
import { type } from '../../styles/shared.js';
import { largeText } from '../../styles/tokens.js';
import { spoken } from './measureWords.js';

/** A headline figure. `name` is spoken, and `caption` is shown where the card's title does not say enough. */
const Figure = ({ name, caption, value, detail }) => (
  <View accessible role="group" aria-label={spoken(name, value, detail)} style={styles.figure}>
    {caption ? <Text style={type.muted}>{caption}</Text> : null}
    <Text style={type.figure}>{value}</Text>
    {detail ? <Text style={type.muted}>{detail}</Text> : null}
  </View>
);

const styles = StyleSheet.create({ figure: { flexGrow: 1, flexBasis: largeText ? '100%' : '40%' } });

export default Figure;
