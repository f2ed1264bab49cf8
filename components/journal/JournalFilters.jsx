import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { categoryName } from '../../viewmodel/language/vocabulary.js';
import Button from '../common/Button.jsx';
import Choice from '../common/Choice.jsx';
import SearchField from '../common/SearchField.jsx';

const shows = () => ({ all: t`All`, mood: categoryName('mood'), energy: categoryName('energy') });

const JournalFilters = ({ show, words, onNarrow, onSearch, onFindDays }) => (
  <View style={layout.stack}>
    <SearchField label={t`Search notes`} placeholder={t`Search notes`} onSearch={onSearch} />
    <Choice label={t`Show`} showLabel={false} options={shows()} value={show} onChange={onNarrow} />
    {words !== '' && <Button kind="secondary" title={t`Find days with “${words}”`} onPress={onFindDays} />}
  </View>
);

export default JournalFilters;
