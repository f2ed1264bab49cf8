import { t } from '@lingui/core/macro';
import { Fragment, useDeferredValue } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { details } from '../../../model/basics/format.js';
import { MAX_SERVINGS } from '../../../model/recipes/recipe.js';
import { layout } from '../../../styles/shared.js';
import { useTheme } from '../../../styles/theme.js';
import { radius, space } from '../../../styles/tokens.js';
import { measureText } from '../../../viewmodel/foods/amountWords.js';
import { foodName } from '../../../viewmodel/foods/foodNames.js';
import { useIngredientLines } from '../../../viewmodel/recipes/cooking.js';
import { servingsText } from '../../../viewmodel/recipes/mealWords.js';
import Card from '../../common/Card.jsx';
import IconButton from '../../common/IconButton.jsx';

/** The ingredient lines for `servings`, which are `factor` times the recipe's own. */
const IngredientsCard = ({ items, servings, factor, onServings }) => {
  const { colors, surface, type } = useTheme();
  // The count follows each tap at once, and the lines as soon as they are written.
  const shownFactor = useDeferredValue(factor);
  const lines = useIngredientLines(items, shownFactor);
  return (
    <Card list title={t`Ingredients`}>
      <View style={[layout.row, styles.stepper, { backgroundColor: colors.well }]}>
        <IconButton
          repeats
          icon="remove"
          label={t`Cook fewer servings`}
          disabled={servings <= 0.5}
          onPress={() => onServings(Math.ceil(servings) - 1 || 0.5)}
        />
        <Text aria-live="polite" style={[type.strong, type.centred, layout.fill]}>
          {servingsText(servings)}
        </Text>
        <IconButton
          repeats
          icon="add"
          label={t`Cook more servings`}
          disabled={servings >= MAX_SERVINGS}
          onPress={() => onServings(Math.floor(servings) + 1)}
        />
      </View>
      {factor !== 1 && (
        <Text
          style={[type.muted, styles.row]}
        >{t`Scaled for cooking. The saved recipe and the amounts in its method stay as they are.`}</Text>
      )}
      {lines.map(({ item, heading, line }, place) => {
        const opensGroup = heading && heading !== lines[place - 1]?.heading;
        // A line that we wrote in grams says all that the second would.
        const food =
          !line.replace(/[“”]/g, '').endsWith(` g ${foodName(item)}`) &&
          details(foodName(item), item.food && item.grams != null && measureText(item.food, item.grams * shownFactor));
        return (
          <Fragment key={item.id}>
            {opensGroup ? (
              <Text role="heading" aria-level={3} style={[type.strong, styles.heading]}>
                {heading}
              </Text>
            ) : null}
            <View style={[styles.row, place > 0 && !opensGroup && surface.divided]}>
              <Text selectable style={type.body}>
                {line}
              </Text>
              {food ? <Text style={type.muted}>{food}</Text> : null}
            </View>
          </Fragment>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  stepper: { borderRadius: radius.control, marginBottom: space.xs },
  heading: { paddingTop: space.m },
  row: { paddingVertical: space.s },
});

export default IngredientsCard;
