import Page from '../common/Page.jsx';

// PLACEHOLDER
const MoodScreen = () => <Page title="Mood" />;

export default MoodScreen;
