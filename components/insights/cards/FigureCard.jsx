import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { Text, View } from 'react-native';
import { layout } from '../../../styles/shared.js';
import { makeStyles, useTheme } from '../../../styles/theme.js';
import { space } from '../../../styles/tokens.js';
import Button from '../../common/Button.jsx';
import Card from '../../common/Card.jsx';
import BarRow from '../BarRow.jsx';
import DailyBars from '../DailyBars.jsx';
import Figure from './Figure.jsx';

/** Lays out one card of dayCards.js or weekCards.js. */
const FigureCard = ({
  title,
  category,
  figures = [],
  charts = [],
  bars = [],
  lines = [],
  notes = [],
  needsWeight = false,
}) => {
  const { categoryColors, macroColors, type } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const color = categoryColors[category];
  return (
    <Card title={title}>
      {figures.length > 0 && (
        <View style={[layout.wrap, styles.figures]}>
          {figures.map((figure) => (
            <Figure key={figure.name} {...figure} style={styles.figure} />
          ))}
        </View>
      )}
      {charts.map((daily) => (
        <DailyBars key={daily.name} {...daily} />
      ))}
      {bars.map(({ macro, ...bar }) => (
        <BarRow key={bar.label} color={macroColors[macro] ?? color} {...bar} />
      ))}
      {lines.map((line) => (
        <BarRow key={line.label} {...line} />
      ))}
      {notes.filter(Boolean).map((note) => (
        <Text key={note} style={type.muted}>
          {note}
        </Text>
      ))}
      {needsWeight && (
        <Button
          kind="link"
          title={t`Add your weight in Settings to see calories out`}
          onPress={() => navigation.navigate('SettingsTab', { screen: 'Settings', pop: true })}
        />
      )}
    </Card>
  );
};

const useStyles = makeStyles(({ largeText }) => ({
  figures: { alignItems: 'flex-start', columnGap: space.l },
  figure: { flexGrow: 1, flexBasis: largeText ? '100%' : '40%' },
}));

export default FigureCard;
