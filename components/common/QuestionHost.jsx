import { t } from '@lingui/core/macro';
import { Text } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { answerQuestion, useQuestion } from '../../viewmodel/common/question.js';
import Button from './Button.jsx';
import Sheet from './Sheet.jsx';

const handleClose = () => answerQuestion(null);

/** Mounted once: shows what a view-model asks before it goes on. */
const QuestionHost = () => {
  const { type } = useTheme();
  const question = useQuestion((state) => state.question);
  if (!question) return null;
  const footer = (
    <>
      {Object.entries(question.answers).map(([answer, title]) => (
        <Button key={answer} kind="secondary" title={title} onPress={() => answerQuestion(answer)} />
      ))}
      <Button kind="link" title={t`Go back`} onPress={handleClose} />
    </>
  );
  return (
    <Sheet title={question.title} onClose={handleClose} footer={footer}>
      <Text style={type.body}>{question.text}</Text>
    </Sheet>
  );
};

export default QuestionHost;
