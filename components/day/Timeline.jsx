import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { foldWater } from '../../model/diary/days.js';
import EntryCard from './EntryCard.jsx';
import WaterCard from './WaterCard.jsx';

// About as many rows as fit under the tiles. The rest follow a moment after the screen opens.
const ROWS_IN_SIGHT = 6;

const cardsInSight = (cards) => {
  let count = 0;
  for (let rows = 0; rows < ROWS_IN_SIGHT && count < cards.length; count++) {
    rows += 1 + (cards[count].entry?.items?.length ?? 0);
  }
  return count;
};

/** `onPlaced` gets the layout of the entry with `watchedId`. */
const Timeline = ({ entries, watchedId, onPlaced }) => {
  const cards = foldWater(entries);
  return cards.slice(0, useDeferredValue(Infinity, cardsInSight(cards))).map(({ key, kind, entry, glasses }) => (
    <View key={key} onLayout={watchedId && entry?.id === watchedId ? onPlaced : undefined}>
      {glasses ? <WaterCard key={glasses[0].date} entries={glasses} /> : <EntryCard kind={kind} entry={entry} />}
    </View>
  ));
};

export default Timeline;
