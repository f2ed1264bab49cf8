import { useController, useWatch } from 'react-hook-form';
import { formatNumber } from '../../model/basics/format.js';
import { MAX_FEEDBACK_TEXT } from '../../model/basics/schemas/feedback.js';
import { ratingWord } from '../../model/basics/vocabulary.js';
import Choice from '../common/Choice.jsx';
import FormField from '../common/FormField.jsx';

const MOODS = Object.fromEntries([1, 2, 3, 4, 5].map((rating) => [rating, ratingWord('mood', rating)]));

const FeedbackFields = ({ control }) => {
  const text = useWatch({ control, name: 'text' });
  const { value: mood, onChange } = useController({ control, name: 'mood' }).field;
  const handleMood = (option) => onChange(option && Number(option));
  return (
    <>
      <FormField
        control={control}
        name="text"
        label="Your feedback"
        placeholder="What works, and what does not?"
        hint={`${formatNumber(text.length)} of ${formatNumber(MAX_FEEDBACK_TEXT)} characters`}
        multiline
      />
      <Choice
        label="Your mood (optional)"
        options={MOODS}
        value={mood && String(mood)}
        onChange={handleMood}
        clearable
      />
    </>
  );
};

export default FeedbackFields;
