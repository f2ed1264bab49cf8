import Page from '../common/Page.jsx';

// PLACEHOLDER
const SettingsScreen = () => <Page title="Settings" />;

export default SettingsScreen;
