import Page from '../common/Page.jsx';

// PLACEHOLDER
const ActivityScreen = () => <Page title="Activity" />;

export default ActivityScreen;
