import { t } from '@lingui/core/macro';
import { useJournal } from '../../viewmodel/journal/journal.js';
import Button from '../common/Button.jsx';
import Page from '../common/Page.jsx';
import JournalFilters from './JournalFilters.jsx';
import JournalList from './JournalList.jsx';

const JournalScreen = ({ navigation }) => {
  const { show, words, feed, narrow, search, showEarlier } = useJournal();
  const handleFindDays = () => navigation.push('FindDays', { typed: words });
  return (
    <Page
      title={t`Journal`}
      action={<Button kind="link" title={t`Find days`} onPress={handleFindDays} />}
      scroll={false}
    >
      <JournalList
        feed={feed}
        header={
          <JournalFilters show={show} onNarrow={narrow} onSearch={search} words={words} onFindDays={handleFindDays} />
        }
        onEarlier={showEarlier}
      />
    </Page>
  );
};

export default JournalScreen;
