import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { categoryIcons, space } from '../../styles/tokens.js';
import { logAgain, openInLogger, useLogAgainOffers } from '../../viewmodel/recipes/logAgain.js';
import Button from '../common/Button.jsx';
import Chip from '../common/Chip.jsx';
import ChipScroller from '../common/ChipScroller.jsx';
import SectionTitle from '../common/SectionTitle.jsx';

const CATEGORY_OF = { meal: 'meals', recipe: 'meals', activity: 'activity', water: 'water' };

const LogAgainChips = ({ date }) => {
  const { categoryColors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const lines = useLogAgainOffers(date);
  if (lines.length === 0) return null;
  return (
    <View style={styles.section}>
      <View style={[layout.spread, styles.heading]}>
        <SectionTitle>Log again</SectionTitle>
        <Button kind="link" title="Past meals" onPress={() => navigation.navigate('PastMeals', { date })} />
      </View>
      {lines.map((offers, line) => (
        <ChipScroller key={line}>
          {offers.map((offer) => (
            <Chip
              key={offer.key}
              title={offer.title}
              label={`Log again: ${offer.title}${offer.kind === 'water' ? ' of water' : ''}`}
              accessibilityHint="Hold to change it first"
              icon={offer.kind === 'recipe' ? 'bookmark' : categoryIcons[CATEGORY_OF[offer.kind]]}
              iconColor={categoryColors[CATEGORY_OF[offer.kind]]}
              lines={1}
              style={styles.chip}
              onPress={() => logAgain(navigation, offer, date)}
              onLongPress={() => openInLogger(navigation, offer, date)}
            />
          ))}
        </ChipScroller>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ largeText }) => ({
  section: { gap: space.s },
  heading: { marginVertical: -space.s },
  chip: { maxWidth: largeText ? 280 : 220 },
}));

export default memo(LogAgainChips);
