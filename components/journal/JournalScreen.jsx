import Page from '../common/Page.jsx';

// PLACEHOLDER
const JournalScreen = () => <Page title="Journal" />;

export default JournalScreen;
