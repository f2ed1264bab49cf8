import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { tagsWithIds } from '../../model/diary/tags.js';
import { toggled } from '../../model/basics/toggled.js';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { useTags } from '../../viewmodel/find/tags.js';
import Button from '../common/Button.jsx';
import Chip from '../common/Chip.jsx';
import EditTagsSheet from './EditTagsSheet.jsx';
import NewTagSheet from './NewTagSheet.jsx';

// More would push the note out of sight.
const SHOWN_AT_FIRST = 9;

const TagChoice = ({ tagIds, onChange }) => {
  const { colors, type } = useTheme();
  const tags = useTags();
  const [sheet, setSheet] = useState(null);
  const [showingAll, setShowingAll] = useState(false);
  const chosen = tagsWithIds(tags, tagIds).map((tag) => tag.id);
  const shown = tags.filter((tag, place) => showingAll || place < SHOWN_AT_FIRST || chosen.includes(tag.id));
  const handleClose = () => setSheet(null);
  const handleMade = (id) => {
    onChange([...new Set([...chosen, id])]);
    handleClose();
  };
  return (
    <View role="group" aria-label={t`Tags`}>
      <View style={[layout.spread, tags.length > 0 && styles.heading]}>
        <Text style={type.muted}>{t`Tags`}</Text>
        {tags.length > 0 && <Button kind="link" title={t`Edit tags`} onPress={() => setSheet('edit')} />}
      </View>
      <View style={layout.wrap}>
        {shown.map(({ id, name }) => (
          <Chip key={id} title={name} selected={chosen.includes(id)} onPress={() => onChange(toggled(chosen, id))} />
        ))}
        {shown.length < tags.length && (
          <Chip title={t`More tags`} endIcon="chevron-down" onPress={() => setShowingAll(true)} />
        )}
        <Chip title={t`New tag`} icon="add" iconColor={colors.action} onPress={() => setSheet('new')} />
      </View>
      {sheet === 'new' && <NewTagSheet tags={tags} onMade={handleMade} onClose={handleClose} />}
      {sheet === 'edit' && <EditTagsSheet tags={tags} onClose={handleClose} />}
    </View>
  );
};

const styles = StyleSheet.create({ heading: { marginTop: -space.s } });

export default TagChoice;
