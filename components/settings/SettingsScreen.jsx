import Page from '../common/Page.jsx';
import SettingsLinks from './SettingsLinks.jsx';

const SettingsScreen = () => (
  <Page title="Settings">
    <SettingsLinks />
  </Page>
);

export default SettingsScreen;
