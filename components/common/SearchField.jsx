import { t } from '@lingui/core/macro';
import { startTransition, useState } from 'react';
import { View } from 'react-native';
import { LIMITS } from '../../model/basics/vocabulary.js';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import Field from './Field.jsx';
import IconButton from './IconButton.jsx';

/**
 * Holds its own text, so that a keystroke draws the field alone. `onSearch` follows, and never holds typing up.
 * A search that costs less than a second frame would is drawn `atOnce`.
 */
const SearchField = ({ initialText = '', atOnce = false, onSearch, ...props }) => {
  const { colors } = useTheme();
  const [typed, setTyped] = useState(initialText);
  const handleChange = (text) => {
    setTyped(text);
    if (atOnce) onSearch(text);
    else startTransition(() => onSearch(text));
  };
  return (
    <View style={layout.row}>
      <Field
        caption={null}
        inputMode="search"
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={LIMITS.name}
        style={layout.fill}
        value={typed}
        onChangeText={handleChange}
        {...props}
      />
      {typed !== '' && (
        <IconButton icon="close-circle" color={colors.muted} label={t`Clear search`} onPress={() => handleChange('')} />
      )}
    </View>
  );
};

export default SearchField;
