import { useEffect } from 'react';
import { AccessibilityInfo, Text } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { problemText } from '../../viewmodel/language/problems/index.js';

/** On phones a role alone makes a screen reader say nothing. */
export const useSpoken = (text) =>
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

/** What is wrong, shown and spoken. `text` is a sentence, or a `problem` of the model. */
const Problem = ({ text, style }) => {
  const { type } = useTheme();
  const sentence = problemText(text);
  useSpoken(sentence);
  return (
    <Text role="alert" style={[type.problem, style]}>
      {sentence}
    </Text>
  );
};

export default Problem;
