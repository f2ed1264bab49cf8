import { t } from '@lingui/core/macro';
import { useController, useWatch } from 'react-hook-form';
import { MAX_FEEDBACK_TEXT } from '../../model/basics/schemas/feedback.js';
import { RATINGS } from '../../model/basics/vocabulary.js';
import { charactersText } from '../../viewmodel/language/phrases.js';
import { ratingWord } from '../../viewmodel/language/vocabulary.js';
import Choice from '../common/Choice.jsx';
import FormField from '../common/FormField.jsx';

const moods = () => Object.fromEntries(RATINGS.map((rating) => [rating, ratingWord('mood', rating)]));

const FeedbackFields = ({ control }) => {
  const text = useWatch({ control, name: 'text' });
  const { value: mood, onChange } = useController({ control, name: 'mood' }).field;
  const handleMood = (option) => onChange(option && Number(option));
  return (
    <>
      <FormField
        control={control}
        name="text"
        label={t`Your feedback`}
        placeholder={t`What works, and what does not?`}
        hint={charactersText(text.length, MAX_FEEDBACK_TEXT)}
        multiline
      />
      <Choice
        label={t`Your mood (optional)`}
        options={moods()}
        value={mood && String(mood)}
        onChange={handleMood}
        clearable
      />
    </>
  );
};

export default FeedbackFields;
