import { useDeferredValue } from 'react';
import { View } from 'react-native';
import EntryCard from './EntryCard.jsx';

// About as many entries as fit under the tiles. The rest follow a moment after the screen opens.
const FIRST_IN_SIGHT = 3;

/** `onPlaced` gets the layout of the entry with `watchedId`. */
const Timeline = ({ entries, watchedId, onPlaced }) =>
  entries.slice(0, useDeferredValue(Infinity, FIRST_IN_SIGHT)).map(({ key, kind, entry }) => (
    <View key={key} onLayout={watchedId && entry.id === watchedId ? onPlaced : undefined}>
      <EntryCard kind={kind} entry={entry} />
    </View>
  ));

export default Timeline;
