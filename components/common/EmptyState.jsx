import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import IconCircle from './IconCircle.jsx';

const EmptyState = ({ icon, text, children }) => {
  const { type } = useTheme();
  return (
    <View style={styles.empty}>
      <IconCircle icon={icon} size={56} />
      <Text style={[type.muted, type.centred]}>{text}</Text>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ empty: { alignItems: 'center', gap: space.m, padding: space.l } });

export default EmptyState;
