import { View } from 'react-native';
import { JOURNAL_SHOWS } from '../../model/diary/journal.js';
import { layout } from '../../styles/shared.js';
import Choice from '../common/Choice.jsx';
import SearchField from '../common/SearchField.jsx';

const JournalFilters = ({ show, onNarrow, onSearch }) => (
  <View style={layout.stack}>
    <SearchField label="Search notes" placeholder="Search notes" onSearch={onSearch} />
    <Choice label="Show" showLabel={false} options={JOURNAL_SHOWS} value={show} onChange={onNarrow} />
  </View>
);

export default JournalFilters;
