import { t } from '@lingui/core/macro';
import { Text } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { closeFeedback } from '../../viewmodel/feedback/feedbackSheet.js';
import { canSendFeedback } from '../../viewmodel/feedback/outbox.js';
import { screenName } from '../../viewmodel/language/screenNames.js';
import Button from '../common/Button.jsx';
import Sheet from '../common/Sheet.jsx';
import FeedbackFields from './FeedbackFields.jsx';
import FeedbackList from './FeedbackList.jsx';

const FeedbackSheet = ({ screen, control, onSend }) => {
  const { type } = useTheme();
  const canSend = canSendFeedback();
  const name = screenName(screen);
  return (
    <Sheet
      title={t`Feedback`}
      subtitle={t`Screen: ${name}`}
      onClose={closeFeedback}
      footer={<Button title={canSend ? t`Send` : t`Keep on this device`} onPress={onSend} />}
    >
      {!canSend && <Text style={type.body}>{t`This build has no server address, so it cannot send feedback.`}</Text>}
      <FeedbackFields control={control} />
      {canSend && (
        <Text
          style={type.muted}
        >{t`Goes to the developer with the screen’s name, the app’s version and the time. Nothing from your diary is attached.`}</Text>
      )}
      <FeedbackList />
    </Sheet>
  );
};

export default FeedbackSheet;
