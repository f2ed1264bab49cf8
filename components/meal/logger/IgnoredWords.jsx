import { t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { ignoredWords } from '../../../model/meals/text/ignoredWords.js';
import { layout } from '../../../styles/shared.js';
import { useTheme } from '../../../styles/theme.js';
import { restoreWords } from '../../../viewmodel/meal/itemActions.js';
import { useMeal, useMealDraft } from '../../../viewmodel/meal/mealDraft.js';
import { useParsedText } from '../../../viewmodel/meal/mealText.js';
import Chip from '../../common/Chip.jsx';

const IgnoredWords = () => {
  const { colors, type } = useTheme();
  const meal = useMeal();
  const items = useMealDraft((draft) => draft.items);
  const ignored = ignoredWords(items, useParsedText());
  if (ignored.length === 0) return null;
  return (
    <View style={layout.wrap}>
      <Text style={type.muted}>
        {t({ message: 'Not counted', comment: 'Before words of a meal that are not taken as food' })}
      </Text>
      {ignored.map((words) => {
        const { key, label } = words;
        return (
          <Chip
            key={key}
            icon="add"
            iconColor={colors.action}
            title={label}
            label={t`Bring back ${label}`}
            onPress={() => restoreWords(meal, words)}
          />
        );
      })}
    </View>
  );
};

export default IgnoredWords;
