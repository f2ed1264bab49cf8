import Page from '../common/Page.jsx';

// PLACEHOLDER
const MonthScreen = () => <Page title="Month" />;

export default MonthScreen;
