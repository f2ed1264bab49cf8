import { View } from 'react-native';
import { JOURNAL_SHOWS } from '../../model/diary/journal.js';
import { LIMITS } from '../../model/diary/vocabulary.js';
import { layout } from '../../styles/shared.js';
import { colors } from '../../styles/tokens.js';
import Choice from '../common/Choice.jsx';
import Field from '../common/Field.jsx';
import IconButton from '../common/IconButton.jsx';

const JournalFilters = ({ show, typed, onNarrow, onSearch }) => (
  <View style={layout.stack}>
    <View style={layout.row}>
      <Field
        label="Search notes"
        caption={null}
        placeholder="Search notes"
        value={typed}
        onChangeText={onSearch}
        maxLength={LIMITS.name}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={layout.fill}
      />
      {typed !== '' && (
        <IconButton icon="close-circle" color={colors.muted} label="Clear search" onPress={() => onSearch('')} />
      )}
    </View>
    <Choice label="Show" showLabel={false} options={JOURNAL_SHOWS} value={show} onChange={onNarrow} />
  </View>
);

export default JournalFilters;
