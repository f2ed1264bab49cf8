import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { categoryIcons, space } from '../../styles/tokens.js';
import { logAgain, openInLogger, useLogAgainOffers } from '../../viewmodel/recipes/logAgain.js';
import { nameWithAmount } from '../../viewmodel/recipes/mealWords.js';
import Button from '../common/Button.jsx';
import Chip from '../common/Chip.jsx';
import ChipScroller from '../common/ChipScroller.jsx';
import SectionTitle from '../common/SectionTitle.jsx';

const CATEGORY_OF = { meal: 'meals', recipe: 'meals', activity: 'activity', water: 'water' };

const spokenOffer = ({ kind, title, amount }) => {
  const name = nameWithAmount(title, amount);
  return kind === 'water' ? t`Log again: ${name} of water` : t`Log again: ${name}`;
};

const LogAgainChips = ({ date }) => {
  const { categoryColors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const lines = useLogAgainOffers(date);
  if (!lines) return null;
  return (
    <View style={styles.section}>
      <View style={[layout.spread, styles.heading]}>
        {lines.length > 0 && (
          <View style={styles.title}>
            <SectionTitle>{t`Log again`}</SectionTitle>
          </View>
        )}
        <View style={styles.links}>
          <Button kind="link" title={t`Recipes`} onPress={() => navigation.navigate('Recipes', { date })} />
          {lines.length > 0 && (
            <Button kind="link" title={t`Past meals`} onPress={() => navigation.navigate('PastMeals', { date })} />
          )}
        </View>
      </View>
      {lines.map((offers, line) => (
        <ChipScroller key={line}>
          {offers.map((offer) => (
            <Chip
              key={offer.key}
              title={offer.title}
              detail={offer.amount}
              label={spokenOffer(offer)}
              accessibilityHint={t`Hold to change it first`}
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

const useStyles = makeStyles(() => ({
  section: { gap: space.s },
  heading: { marginVertical: -space.s },
  title: { paddingVertical: space.s },
  links: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: space.l },
  chip: { maxWidth: 288 },
}));

export default memo(LogAgainChips);
