import { Text, View } from 'react-native';
import { capitalise, countOf, details } from '../../model/basics/format.js';
import { amountText } from '../../model/meals/amounts.js';
import { leavesOf } from '../../model/meals/tree.js';
import { gradeBasis, itemMovers, notRatedReason, nutrientMovers } from '../../model/nutrition/gradeWords.js';
import { itemFigures } from '../../model/nutrition/itemFigures.js';
import { gradeLabel, mealGrade } from '../../model/nutrition/mealGrade.js';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import GradeBadge from '../common/GradeBadge.jsx';
import ListRow from '../common/ListRow.jsx';
import SectionTitle from '../common/SectionTitle.jsx';
import Sheet from '../common/Sheet.jsx';

const SIDES = { towardsE: 'Moved it towards E', towardsA: 'Moved it towards A', level: 'Counted' };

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
  if (figures.water) return <Text style={type.body}>Plain water is always A.</Text>;
  return (
    <>
      {Object.entries(nutrientMovers(figures.rating)).map(([side, movers]) => (
        <Section key={side} title={SIDES[side]}>
          {movers.map(({ name, points }) => (
            <View key={name} style={[layout.spread, { paddingVertical: 4 }]}>
              <Text style={type.body}>{capitalise(name)}</Text>
              <Text style={type.muted}>{countOf(points, 'point')}</Text>
            </View>
          ))}
        </Section>
      ))}
      <Text style={type.muted}>
        Points are for 100 g, whatever the amount eaten.
        {figures.category === 'beverage' && ' Among drinks, only plain water can be A.'}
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
        title={leaf.label}
        detail={detail ?? details(gradeLabel(figures.grade), amountText(leaf))}
        end={<GradeBadge grade={figures.grade} />}
      />
    );
  };
  const leftOut = leaves.map(itemFigures).filter((figures) => !rating.counted.includes(figures));
  return (
    <>
      {rating.reason && <Text style={type.body}>{notRatedReason(rating)}.</Text>}
      {Object.entries(itemMovers(rating)).map(([side, movers]) => (
        <Section key={side} title={SIDES[side]}>
          {movers.map((figures) => row(figures))}
        </Section>
      ))}
      <Section title="Left out">
        {leftOut.map((figures) =>
          row(figures, figures.grade ? 'A drink with hardly any energy' : notRatedReason(figures.rating)),
        )}
      </Section>
      <Text style={type.muted}>
        {rating.onlyLightDrinks
          ? 'A meal of nothing but drinks with hardly any energy takes the grade nearest to E among them.'
          : 'A meal’s grade is the average of its items’ scores, weighted by grams.'}
      </Text>
    </>
  );
};

/** What moved a grade: the nutrients of one food, or the items of a meal. */
const WhySheet = ({ items, onClose }) => {
  const { type } = useTheme();
  const leaves = leavesOf(items);
  const rating = mealGrade(leaves.map(itemFigures));
  return (
    <Sheet
      title={`Why ${rating.grade ? `${rating.grade}, ` : ''}${gradeLabel(rating.grade)}?`}
      subtitle={gradeBasis(rating)}
      onClose={onClose}
    >
      {leaves.length === 1 ? (
        <FoodReasons figures={itemFigures(leaves[0])} />
      ) : (
        <MealReasons leaves={leaves} rating={rating} />
      )}
      <Text style={type.muted}>
        Grades are estimates made with the published Nutri-Score method, and are not official.
      </Text>
    </Sheet>
  );
};

export default WhySheet;
