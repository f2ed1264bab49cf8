import { useEffect } from 'react';
import { AccessibilityInfo, Text } from 'react-native';
import { useTheme } from '../../styles/theme.js';

/** On phones a role alone makes a screen reader say nothing. */
export const useSpoken = (text) =>
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

/** What is wrong, shown and spoken. */
const Problem = ({ text, style }) => {
  const { type } = useTheme();
  useSpoken(text);
  return (
    <Text role="alert" style={[type.problem, style]}>
      {text}
    </Text>
  );
};

export default Problem;
