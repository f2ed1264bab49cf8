import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { foldWater } from '../../model/diary/days.js';
import EntryCard from './EntryCard.jsx';
import WaterCard from './WaterCard.jsx';

// About as many entries as fit under the tiles. The rest follow a moment after the screen opens.
const FIRST_IN_SIGHT = 3;

/** `onPlaced` gets the layout of the entry with `watchedId`. */
const Timeline = ({ entries, watchedId, onPlaced }) =>
  foldWater(entries)
    .slice(0, useDeferredValue(Infinity, FIRST_IN_SIGHT))
    .map(({ key, kind, entry, glasses }) => (
      <View key={key} onLayout={watchedId && entry?.id === watchedId ? onPlaced : undefined}>
        {glasses ? <WaterCard key={glasses[0].date} entries={glasses} /> : <EntryCard kind={kind} entry={entry} />}
      </View>
    ));

export default Timeline;
