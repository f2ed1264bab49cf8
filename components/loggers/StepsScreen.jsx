import Page from '../common/Page.jsx';

// PLACEHOLDER
const StepsScreen = () => <Page title="Steps" />;

export default StepsScreen;
