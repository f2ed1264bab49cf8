import Page from '../common/Page.jsx';

// PLACEHOLDER
const RecipeScreen = () => <Page title="Recipe" />;

export default RecipeScreen;
