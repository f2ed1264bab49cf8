import Page from '../common/Page.jsx';

// PLACEHOLDER
const InsightsScreen = () => <Page title="Insights" />;

export default InsightsScreen;
