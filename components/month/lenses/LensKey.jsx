import { Text, View } from 'react-native';
import { CATEGORY_CODES } from '../../../model/diary/logTypes.js';
import { LENSES, isRating } from '../../../model/diary/month/lenses.js';
import { emptyGradeMix } from '../../../model/nutrition/mealGrade.js';
import { makeStyles, useTheme } from '../../../styles/theme.js';
import { space } from '../../../styles/tokens.js';
import { useFormat } from '../../../viewmodel/common/format.js';
import { gradeLabel } from '../../../viewmodel/foods/gradeWords.js';
import { categoryName, ratingWord } from '../../../viewmodel/language/vocabulary.js';
import { shadeTitles } from '../../../viewmodel/month/lensWords.js';
import { IS_NARROW } from '../calendar/gridLayout.js';
import { SMALL_SCALE, useSmallType } from '../calendar/smallType.js';
import Dots from './Dots.jsx';
import { shadeLook } from './shades.js';

const Swatch = ({ look: { fill, ink }, text }) => {
  const smallType = useSmallType();
  const styles = useStyles();
  return (
    <View style={[styles.swatch, { backgroundColor: fill }]}>
      <Text maxFontSizeMultiplier={SMALL_SCALE} style={[smallType.figure, { color: ink }]}>
        {text}
      </Text>
    </View>
  );
};

const itemsOf = (lens, theme, format) => {
  if (lens === 'logged') {
    return CATEGORY_CODES.map((category) => ({
      title: categoryName(category),
      mark: <Dots logged={[category]} />,
    }));
  }
  if (lens === 'grades') {
    return Object.keys(emptyGradeMix()).map((grade) => ({
      title: gradeLabel(grade).replace(' ', '\n'),
      mark: <Swatch look={theme.gradeColors[grade]} text={grade === 'unrated' ? '–' : grade} />,
    }));
  }
  return shadeTitles(lens, format).map((title, index) => ({
    title: isRating(lens) ? ratingWord(lens, index + 1) : title,
    mark: <Swatch look={shadeLook(theme, LENSES[lens].category, index + 1)} text={isRating(lens) ? index + 1 : null} />,
  }));
};

/** How to read a lens, in Month and in Year. */
const LensKey = ({ lens, note }) => {
  const theme = useTheme();
  const styles = useStyles();
  const format = useFormat();
  // Even columns are too narrow for six or seven words, and the grades need two rows on a small phone.
  const asWideAsWords = (lens === 'grades' || lens === 'logged') && !theme.largeText;
  const width = lens === 'grades' && IS_NARROW ? styles.third : styles.fitted;
  return (
    <>
      <View style={[styles.items, asWideAsWords && styles.wrapping]}>
        {itemsOf(lens, theme, format).map(({ title, mark }, index) => (
          <View key={index} style={[styles.item, asWideAsWords && width]}>
            {mark}
            <Text style={styles.title}>{title}</Text>
          </View>
        ))}
      </View>
      <Text style={styles.note}>{note}</Text>
    </>
  );
};

const useStyles = makeStyles(({ colors, fontSize, hugeText, largeText }) => ({
  items: { flexDirection: 'row', flexWrap: largeText ? 'wrap' : 'nowrap', rowGap: space.s },
  item: { flexGrow: 1, flexBasis: hugeText ? '100%' : largeText ? '45%' : 0, alignItems: 'center', gap: 2 },
  wrapping: { flexWrap: 'wrap', columnGap: space.xs },
  fitted: { flexBasis: 'auto' },
  third: { flexBasis: '30%' },
  swatch: { width: 32, height: 18, justifyContent: 'center', borderRadius: 5 },
  title: { fontSize: fontSize(11), color: colors.muted, textAlign: 'center' },
  note: { paddingHorizontal: space.xs, fontSize: fontSize(13), color: colors.muted, textAlign: 'center' },
}));

export default LensKey;
