import Page from '../common/Page.jsx';

// PLACEHOLDER
const RememberedLinksScreen = () => <Page title="RememberedLinks" />;

export default RememberedLinksScreen;
