import Page from '../common/Page.jsx';

// PLACEHOLDER
const OwnFoodsScreen = () => <Page title="OwnFoods" />;

export default OwnFoodsScreen;
