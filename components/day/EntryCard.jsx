import { memo } from 'react';
import Card from '../common/Card.jsx';
import EntryRow from './EntryRow.jsx';
import MealCard from './MealCard.jsx';

/** One entry of a timeline, which opens its logger. With `brief`, a meal names its items and a note is shortened. */
const EntryCard = ({ kind, entry, brief = false }) =>
  kind === 'meal' ? (
    <MealCard meal={entry} brief={brief} />
  ) : (
    <Card list>
      <EntryRow kind={kind} entry={entry} brief={brief} />
    </Card>
  );

export default memo(EntryCard);
