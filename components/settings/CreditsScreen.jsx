import Page from '../common/Page.jsx';

// PLACEHOLDER
const CreditsScreen = () => <Page title="Credits" />;

export default CreditsScreen;
