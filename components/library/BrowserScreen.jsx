import Page from '../common/Page.jsx';

// PLACEHOLDER
const BrowserScreen = () => <Page title="Browser" />;

export default BrowserScreen;
