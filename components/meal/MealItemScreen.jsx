import Page from '../common/Page.jsx';

// PLACEHOLDER
const MealItemScreen = () => <Page title="MealItem" />;

export default MealItemScreen;
