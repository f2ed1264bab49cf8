import { Text } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { closeFeedback } from '../../viewmodel/feedback/feedbackSheet.js';
import { canSendFeedback } from '../../viewmodel/feedback/outbox.js';
import Button from '../common/Button.jsx';
import Sheet from '../common/Sheet.jsx';
import FeedbackFields from './FeedbackFields.jsx';
import FeedbackList from './FeedbackList.jsx';

/** "MealLogger" reads "Meal logger". */
const screenTitle = (name) => name.replace(/(?!^)[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);

const FeedbackSheet = ({ screen, control, onSend }) => {
  const { type } = useTheme();
  const canSend = canSendFeedback();
  return (
    <Sheet
      title="Feedback"
      subtitle={`Screen: ${screenTitle(screen)}`}
      onClose={closeFeedback}
      footer={<Button title={canSend ? 'Send' : 'Keep on this device'} onPress={onSend} />}
    >
      {!canSend && <Text style={type.body}>This build has no server address, so it cannot send feedback.</Text>}
      <FeedbackFields control={control} />
      {canSend && (
        <Text style={type.muted}>
          Goes to the developer with the screen’s name, the app’s version and the time. Nothing from your diary is
          attached.
        </Text>
      )}
      <FeedbackList />
    </Sheet>
  );
};

export default FeedbackSheet;
