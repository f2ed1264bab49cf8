import Page from '../common/Page.jsx';

// PLACEHOLDER
const SleepScreen = () => <Page title="Sleep" />;

export default SleepScreen;
