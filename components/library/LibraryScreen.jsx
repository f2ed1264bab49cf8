import Page from '../common/Page.jsx';

// PLACEHOLDER
const LibraryScreen = () => <Page title="Library" />;

export default LibraryScreen;
