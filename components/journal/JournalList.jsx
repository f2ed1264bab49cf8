import { t } from '@lingui/core/macro';
import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import Button from '../common/Button.jsx';
import EmptyState from '../common/EmptyState.jsx';
import PageList from '../common/PageList.jsx';
import EntryCard from '../day/EntryCard.jsx';
import DayHeading from './DayHeading.jsx';

const nothingFound = () => ({
  all: t`No note has these words. Try fewer or shorter ones.`,
  mood: t`No mood entry has a note with these words. Choose All to search every note.`,
  energy: t`No energy entry has a note with these words. Choose All to search every note.`,
});

const nothingLogged = () => ({
  all: t`Nothing logged yet. Whatever you log from Home appears here, newest first.`,
  mood: t`No mood recorded yet. Tap the circle on Home to add a rating.`,
  energy: t`No energy recorded yet. Tap the circle on Home to add a rating.`,
});

const emptyText = ({ show, terms }) => (terms.length > 0 ? nothingFound() : nothingLogged())[show];

const JournalList = ({ feed, header, onEarlier }) => {
  const list = useRef(null);
  useScrollToTop(list);
  const renderRow = ({ item }) =>
    item.kind === 'day' ? (
      <DayHeading summary={item.summary} show={feed.view.show} searching={feed.view.terms.length > 0} />
    ) : (
      <EntryCard kind={item.kind} entry={item.entry} brief />
    );
  return (
    <PageList
      ref={list}
      testID="journal"
      data={feed?.rows}
      renderItem={renderRow}
      initialNumToRender={9}
      onEndReached={onEarlier}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListEmptyComponent={feed && <EmptyState icon="book-outline" text={emptyText(feed.view)} />}
      ListFooterComponent={
        feed?.hasEarlier ? <Button kind="link" title={t`Show earlier days`} onPress={onEarlier} /> : null
      }
    />
  );
};

export default JournalList;
