import { t } from '@lingui/core/macro';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { toggled } from '../../model/basics/toggled.js';
import { RATINGS, TRACKS } from '../../model/basics/vocabulary.js';
import { layout } from '../../styles/shared.js';
import { kindName } from '../../viewmodel/find/kindNames.js';
import { categoryName, ratingWord } from '../../viewmodel/language/vocabulary.js';
import Button from '../common/Button.jsx';
import Chip from '../common/Chip.jsx';
import ChipScroller from '../common/ChipScroller.jsx';
import Choice from '../common/Choice.jsx';
import Sheet from '../common/Sheet.jsx';

const ratingsTitle = (track, chosen) => {
  const name = categoryName(track);
  const ratings = RATINGS.filter((rating) => chosen.includes(rating))
    .map((rating) => ratingWord(track, rating))
    .join(', ');
  return ratings ? t`${name}: ${ratings}` : name;
};

const RatingsSheet = ({ track, chosen, onChange, onClose }) => (
  <Sheet
    title={categoryName(track)}
    subtitle={t`Choose one or more. A day with several ratings counts by their average.`}
    footer={<Button title={t`Show days`} onPress={onClose} />}
    onClose={onClose}
  >
    <View style={layout.wrap}>
      <Chip title={t`All`} selected={chosen.length === 0} onPress={() => onChange({ [track]: [] })} />
      {RATINGS.map((rating) => (
        <Chip
          key={rating}
          title={ratingWord(track, rating)}
          selected={chosen.includes(rating)}
          onPress={() => onChange({ [track]: toggled(chosen, rating) })}
        />
      ))}
    </View>
  </Sheet>
);

const TagSheet = ({ tags, chosen, onChange, onClose }) => {
  const handleChoose = (tagId) => {
    onChange({ tagId });
    onClose();
  };
  const options = Object.fromEntries(tags.map(({ id, name }) => [id, name]));
  const footer = chosen && (
    <Button kind="secondary" title={t`With or without a tag`} onPress={() => handleChoose(null)} />
  );
  return (
    <Sheet title={t`Days with a tag`} footer={footer} onClose={onClose}>
      <Choice
        label={t`Tags`}
        showLabel={false}
        clearable
        options={options}
        value={chosen?.id}
        onChange={handleChoose}
      />
    </Sheet>
  );
};

/** What is set comes first, so that nothing narrows the count from out of sight. */
const FindFilters = ({ finder: { search, answer, tag, tags, change, chooseKind } }) => {
  const [open, setOpen] = useState(null);
  const sheet = { onChange: change, onClose: () => setOpen(null) };
  const filters = [
    ...TRACKS.map((id) => ({ id, title: ratingsTitle(id, search[id]), selected: search[id].length > 0 })),
    ...(tags.length > 0 ? [{ id: 'tag', title: tag?.name ?? t`Tag`, selected: tag != null }] : []),
  ].sort((one, other) => other.selected - one.selected);
  const scroller = useRef(null);
  const setCount = filters.filter(({ selected }) => selected).length + (answer?.kindId ? 1 : 0);
  useEffect(() => {
    if (setCount > 0) scroller.current?.scrollTo({ x: 0, animated: false });
  }, [setCount]);
  return (
    <>
      <ChipScroller ref={scroller}>
        {answer?.kindId && (
          <Chip selected title={kindName(answer.kindId)} endIcon="close" onPress={() => chooseKind(null)} />
        )}
        {filters.map(({ id, ...chip }) => (
          <Chip key={id} {...chip} endIcon="chevron-down" onPress={() => setOpen(id)} />
        ))}
      </ChipScroller>
      {TRACKS.includes(open) && <RatingsSheet track={open} chosen={search[open]} {...sheet} />}
      {open === 'tag' && <TagSheet tags={tags} chosen={tag} {...sheet} />}
    </>
  );
};

export default FindFilters;
