import Page from '../common/Page.jsx';

// PLACEHOLDER
const OwnFoodScreen = () => <Page title="OwnFood" />;

export default OwnFoodScreen;
