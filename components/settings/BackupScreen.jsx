import Page from '../common/Page.jsx';

// PLACEHOLDER
const BackupScreen = () => <Page title="Backup" />;

export default BackupScreen;
