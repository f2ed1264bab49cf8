import Page from '../common/Page.jsx';

// PLACEHOLDER
const PastMealsScreen = () => <Page title="PastMeals" />;

export default PastMealsScreen;
