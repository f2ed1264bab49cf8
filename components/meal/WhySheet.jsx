import { plural, t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { capitalise, details } from '../../model/basics/format.js';
import { leavesOf } from '../../model/meals/tree.js';
import { itemMovers, nutrientMovers } from '../../model/nutrition/gradeReasons.js';
import { itemFigures } from '../../model/nutrition/itemFigures.js';
import { mealGrade } from '../../model/nutrition/mealGrade.js';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { amountText } from '../../viewmodel/foods/amountWords.js';
import { itemName } from '../../viewmodel/foods/foodNames.js';
import {
  componentName,
  gradeBasis,
  gradeLabel,
  knownGradeText,
  notRatedReason,
} from '../../viewmodel/foods/gradeWords.js';
import GradeBadge from '../common/GradeBadge.jsx';
import ListRow from '../common/ListRow.jsx';
import SectionTitle from '../common/SectionTitle.jsx';
import Sheet from '../common/Sheet.jsx';

const sideTitle = (side) =>
  ({ towardsE: t`Moved it towards E`, towardsA: t`Moved it towards A`, level: t`Counted` })[side];

const Section = ({ title, children }) =>
  children.length > 0 && (
    <View>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );

const FoodReasons = ({ figures }) => {
  const { type } = useTheme();
  if (!figures.grade) return <Text style={type.body}>{notRatedReason(figures.rating)}.</Text>;
  if (figures.water) return <Text style={type.body}>{t`Plain water is always A.`}</Text>;
  return (
    <>
      {Object.entries(nutrientMovers(figures.rating)).map(([side, movers]) => (
        <Section key={side} title={sideTitle(side)}>
          {movers.map(({ key, points }) => (
            <View key={key} style={[layout.spread, { paddingVertical: 4 }]}>
              <Text style={[type.body, layout.shrink]}>{capitalise(componentName(key))}</Text>
              <Text style={type.muted}>{plural(points, { one: '# point', other: '# points' })}</Text>
            </View>
          ))}
        </Section>
      ))}
      <Text style={type.muted}>
        {t`Points are for 100 g, whatever the amount eaten.`}
        {figures.category === 'beverage' && ` ${t`Among drinks, only plain water can be A.`}`}
      </Text>
    </>
  );
};

const MealReasons = ({ leaves, rating }) => {
  const { type } = useTheme();
  const row = (figures, detail) => {
    const leaf = leaves.find((item) => itemFigures(item) === figures);
    return (
      <ListRow
        key={leaf.id}
        title={itemName(leaf)}
        detail={detail ?? details(gradeLabel(figures.grade), amountText(leaf))}
        end={<GradeBadge grade={figures.grade} />}
      />
    );
  };
  const { grade, counted } = rating;
  const allAgree = counted.length > 1 && counted.every((figures) => figures.grade === grade);
  const known = knownGradeText(leaves);
  const leftOut = leaves.map(itemFigures).filter((figures) => !counted.includes(figures));
  return (
    <>
      {known && <Text style={type.strong}>{known}</Text>}
      {allAgree && <Text style={type.body}>{t`Every item that counts is graded ${grade}.`}</Text>}
      {rating.reason && <Text style={type.body}>{notRatedReason(rating)}.</Text>}
      {Object.entries(itemMovers(rating)).map(([side, movers]) => (
        <Section key={side} title={side === 'level' && grade && !allAgree ? t`Also graded ${grade}` : sideTitle(side)}>
          {movers.map((figures) => row(figures))}
        </Section>
      ))}
      <Section title={t`Left out`}>
        {leftOut.map((figures) =>
          row(figures, figures.grade ? t`A drink with hardly any energy` : notRatedReason(figures.rating)),
        )}
      </Section>
      <Text style={type.muted}>
        {rating.onlyLightDrinks
          ? t`A meal of nothing but drinks with hardly any energy takes the grade nearest to E among them.`
          : t`A meal’s grade is the average of its items’ scores, weighted by grams.`}
      </Text>
    </>
  );
};

/** What moved a grade: the nutrients of one food, or the items of a meal. */
const WhySheet = ({ items, onClose }) => {
  const { type } = useTheme();
  const leaves = leavesOf(items);
  const rating = mealGrade(leaves.map(itemFigures));
  const { grade } = rating;
  const words = gradeLabel(grade);
  return (
    <Sheet
      title={grade ? t`Why ${grade}, ${words}?` : t`Why Not rated?`}
      subtitle={gradeBasis(rating)}
      onClose={onClose}
    >
      {leaves.length === 1 ? (
        <FoodReasons figures={itemFigures(leaves[0])} />
      ) : (
        <MealReasons leaves={leaves} rating={rating} />
      )}
      <Text style={type.muted}>
        {t`Grades are estimates made with the published Nutri-Score method, and are not official.`}
      </Text>
    </Sheet>
  );
};

export default WhySheet;
