import { t } from '@lingui/core/macro';
import { useNavigation, useRoute } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { space } from '../../styles/tokens.js';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';
import SectionTitle from '../common/SectionTitle.jsx';
import RecipeRow from './RecipeRow.jsx';

const LATEST_SHOWN = 3;
const FOUND_SHOWN = 8;

/** Above the past meals: the latest recipes, or those that the search found. */
const RecipeList = ({ families, searching }) => {
  const navigation = useNavigation();
  const { params } = useRoute();
  return (
    <>
      <View style={[layout.spread, { marginVertical: -space.s }]}>
        <SectionTitle>{t`Recipes`}</SectionTitle>
        <Button kind="link" title={t`All recipes`} onPress={() => navigation.push('Recipes', params)} />
      </View>
      <Card list>
        {families.slice(0, searching ? FOUND_SHOWN : LATEST_SHOWN).map((member, index) => (
          <RecipeRow key={member.recipe.id} {...member} divided={index > 0 && member.depth === 0} />
        ))}
      </Card>
    </>
  );
};

export default memo(RecipeList);
