import { memo, useState } from 'react';
import { Text } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';
import SectionTitle from '../common/SectionTitle.jsx';
import RecipeRow from './RecipeRow.jsx';

const FIRST_SHOWN = 4;

const RecipeList = ({ families, searching }) => {
  const { type } = useTheme();
  const [all, setAll] = useState(false);
  const shown = all ? families : families.slice(0, FIRST_SHOWN);
  return (
    <>
      <SectionTitle>Recipes</SectionTitle>
      {families.length === 0 ? (
        <Text style={type.muted}>
          {searching ? 'No recipe has those words.' : 'None yet. Use “Save tweak” on any meal, or New recipe.'}
        </Text>
      ) : (
        <Card list>
          {shown.map((member, index) => (
            <RecipeRow key={member.recipe.id} {...member} divided={index > 0 && member.depth === 0} />
          ))}
          {shown.length < families.length && (
            <Button kind="link" title={`Show all ${families.length} recipes`} onPress={() => setAll(true)} />
          )}
        </Card>
      )}
    </>
  );
};

export default memo(RecipeList);
