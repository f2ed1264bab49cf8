import Page from '../common/Page.jsx';

// PLACEHOLDER
const MealLoggerScreen = () => <Page title="MealLogger" />;

export default MealLoggerScreen;
