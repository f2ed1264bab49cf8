import { t } from '@lingui/core/macro';
import { Image, Text, View } from 'react-native';
import mark from '../../assets/icons/mark.png';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import Button from './Button.jsx';
import Problem from './Problem.jsx';

/** The splash, which says why when the diary cannot be opened. */
const StartScreen = ({ problem, onRetry }) => {
  const { type } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Image source={mark} alt="" style={styles.mark} />
      {problem && (
        <>
          <Text
            role="heading"
            aria-level={1}
            style={[type.title, type.centred]}
          >{t`The diary could not be opened`}</Text>
          <Problem text={problem} style={[type.body, type.centred]} />
          <Text style={[type.muted, type.centred]}>{t`Nothing was changed or removed.`}</Text>
          <Button title={t`Retry`} onPress={onRetry} />
        </>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', gap: space.m, padding: space.xl, backgroundColor: colors.page },
  mark: { width: 200, height: 200, alignSelf: 'center' },
}));

export default StartScreen;
