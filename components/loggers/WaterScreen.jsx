import Page from '../common/Page.jsx';

// PLACEHOLDER
const WaterScreen = () => <Page title="Water" />;

export default WaterScreen;
