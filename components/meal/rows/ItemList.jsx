import { Fragment } from 'react';
import { Text } from 'react-native';
import { useTheme } from '../../../styles/theme.js';
import { space } from '../../../styles/tokens.js';
import RecipeItem from '../../recipes/RecipeItem.jsx';
import ItemRow from './ItemRow.jsx';

/** Over a group of a recipe's ingredients: "For the sauce". */
const GroupHeading = ({ text, divided }) => {
  const { surface, type } = useTheme();
  return (
    <Text
      role="heading"
      aria-level={2}
      style={[type.muted, divided && surface.divided, { paddingTop: space.m, fontWeight: '600' }]}
    >
      {text}
    </Text>
  );
};

/** A meal's rows, with the parts of a split or combined item indented under it. Only a draft's has `onRelink`. */
const ItemList = ({ items, onOpen, onRelink, depth = 0, dividedFirst = false }) =>
  items.map((item, index) => {
    const heading = depth === 0 && item.heading !== items[index - 1]?.heading ? item.heading : null;
    const follows = depth === 0 && (index > 0 || dividedFirst);
    const divided = follows && !heading;
    const parts = item.children.length > 0 && (
      <ItemList items={item.children} onOpen={onOpen} onRelink={onRelink} depth={depth + 1} />
    );
    return (
      <Fragment key={item.id}>
        {heading ? <GroupHeading text={heading} divided={follows} /> : null}
        {item.recipe ? (
          <RecipeItem item={item} divided={divided} editable={onRelink != null}>
            {parts}
          </RecipeItem>
        ) : (
          <>
            <ItemRow item={item} depth={depth} divided={divided} onOpen={onOpen} onRelink={onRelink} />
            {parts}
          </>
        )}
      </Fragment>
    );
  });

export default ItemList;
