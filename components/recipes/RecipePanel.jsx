// PLACEHOLDER
const RecipePanel = () => null;

export default RecipePanel;
