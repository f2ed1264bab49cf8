import { useJournal } from '../../viewmodel/journal/journal.js';
import Page from '../common/Page.jsx';
import JournalFilters from './JournalFilters.jsx';
import JournalList from './JournalList.jsx';

const JournalScreen = () => {
  const { show, feed, narrow, search, showEarlier } = useJournal();
  return (
    <Page title="Journal" scroll={false}>
      <JournalList
        feed={feed}
        header={<JournalFilters show={show} onNarrow={narrow} onSearch={search} />}
        onEarlier={showEarlier}
      />
    </Page>
  );
};

export default JournalScreen;
