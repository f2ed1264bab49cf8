import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { formatNumber } from '../../model/basics/format.js';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { deleteTag, mergeTag, renameTag } from '../../viewmodel/find/tags.js';
import Button from '../common/Button.jsx';
import Chip from '../common/Chip.jsx';
import ListRow from '../common/ListRow.jsx';
import Sheet from '../common/Sheet.jsx';
import TagNameForm from './TagNameForm.jsx';

const usesText = ({ uses }) => {
  const shown = formatNumber(uses);
  return uses === 0 ? t`Not used yet` : plural(uses, { one: `On ${shown} entry`, other: `On ${shown} entries` });
};

const MergeChoice = ({ others, onMerge }) => {
  const { type } = useTheme();
  return (
    <>
      <Text style={type.muted}>{t`Or merge it into another tag`}</Text>
      <View style={layout.wrap}>
        {others.map(({ id, name }) => (
          <Chip key={id} title={name} label={t`Merge into ${name}`} onPress={() => onMerge({ id, name })} />
        ))}
      </View>
    </>
  );
};

const TagEditor = ({ tag, others, onDone }) => {
  const finish = async (change) => (await change) && onDone();
  return (
    <>
      <TagNameForm
        name={tag.name}
        others={others}
        action={t`Rename`}
        onSubmit={(name) => finish(name === tag.name || renameTag(tag, name))}
      />
      {others.length > 0 && <MergeChoice others={others} onMerge={(other) => finish(mergeTag(tag, other))} />}
      <Button kind="danger" title={t`Delete tag, keep its entries`} onPress={() => finish(deleteTag(tag))} />
      <Button kind="link" title={t`Back to all tags`} onPress={onDone} />
    </>
  );
};

/** The list and each tag's editor share one sheet, so that the notice with Undo stays in sight. */
const EditTagsSheet = ({ tags, onClose }) => {
  const [openId, setOpenId] = useState(null);
  const open = tags.find((tag) => tag.id === openId);
  return (
    <Sheet title={open?.name ?? t`Edit tags`} subtitle={open && usesText(open)} onClose={onClose}>
      {open ? (
        <TagEditor tag={open} others={tags.filter((tag) => tag !== open)} onDone={() => setOpenId(null)} />
      ) : (
        <View>
          {tags.map((tag, place) => (
            <ListRow
              key={tag.id}
              divided={place > 0}
              title={tag.name}
              detail={usesText(tag)}
              label={`${tag.name}, ${usesText(tag)}`}
              onPress={() => setOpenId(tag.id)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
};

export default EditTagsSheet;
