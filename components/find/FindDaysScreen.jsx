import { t } from '@lingui/core/macro';
import { useEffect, useRef } from 'react';
import { useTheme } from '../../styles/theme.js';
import { scrollPage } from '../../viewmodel/common/appearance.js';
import { useFindDays } from '../../viewmodel/find/findDays.js';
import EmptyState from '../common/EmptyState.jsx';
import Page from '../common/Page.jsx';
import SearchField from '../common/SearchField.jsx';
import FindFilters from './FindFilters.jsx';
import FoundCalendar from './FoundCalendar.jsx';
import FoundDays from './FoundDays.jsx';
import Suggestions from './Suggestions.jsx';
import TopicChips from './TopicChips.jsx';

/** May be opened with the `month` to show, with words that are `typed` already, or with a `tag`. */
const FindDaysScreen = ({ navigation, route }) => {
  const { largeText } = useTheme();
  const finder = useFindDays(route.params);
  const { answer, month } = finder;
  const scrollRef = useRef(null);
  const answered = answer != null;
  // A suggestion may stand far down the page, and its count is at the top.
  useEffect(() => {
    if (answered) scrollPage(scrollRef, 0);
  }, [answered]);
  const handleOpen = (date) => navigation.push('Day', { date });
  return (
    <Page title={t`Find days`} scrollRef={scrollRef}>
      <SearchField
        label={t`Find days with`}
        placeholder={largeText ? t`Search` : t`Food, activity, tag or note`}
        initialText={route.params?.typed}
        onSearch={finder.type}
      />
      <FindFilters finder={finder} />
      {!finder.ready && <EmptyState icon="search-outline" text={t`Reading your diary…`} />}
      {finder.ready && !answer && <Suggestions finder={finder} />}
      {answer && (
        <>
          <FoundCalendar
            answer={answer}
            month={month}
            wanted={finder.wanted}
            onShow={finder.showMonth}
            onOpen={handleOpen}
          />
          <TopicChips finder={finder} />
          <FoundDays finder={finder} onOpen={handleOpen} />
        </>
      )}
    </Page>
  );
};

export default FindDaysScreen;
