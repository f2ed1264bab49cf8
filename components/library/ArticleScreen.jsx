import Page from '../common/Page.jsx';

// PLACEHOLDER
const ArticleScreen = () => <Page title="Article" />;

export default ArticleScreen;
