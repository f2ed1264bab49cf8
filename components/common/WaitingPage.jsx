import BelowFold from './BelowFold.jsx';
import Page from './Page.jsx';

/** Stands in while a screen's content is read. It comes a moment late, so that a quick read never pays for it. */
const WaitingPage = ({ title }) => (
  <BelowFold>
    <Page title={title} />
  </BelowFold>
);

export default WaitingPage;
