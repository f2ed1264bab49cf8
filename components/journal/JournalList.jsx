import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import Button from '../common/Button.jsx';
import EmptyState from '../common/EmptyState.jsx';
import PageList from '../common/PageList.jsx';
import EntryCard from '../day/EntryCard.jsx';
import DayHeading from './DayHeading.jsx';

const emptyText = ({ show, terms }) => {
  if (terms.length > 0) {
    return show === 'all'
      ? 'No note has these words. Try fewer or shorter ones.'
      : `No ${show} entry has a note with these words. Choose All to search every note.`;
  }
  return show === 'all'
    ? 'Nothing logged yet. Whatever you log from Home appears here, newest first.'
    : `No ${show} recorded yet. Tap the circle on Home to add a rating.`;
};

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
        feed?.hasEarlier ? <Button kind="link" title="Show earlier days" onPress={onEarlier} /> : null
      }
    />
  );
};

export default JournalList;
