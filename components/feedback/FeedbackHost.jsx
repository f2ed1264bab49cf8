import { useFeedbackSheet } from '../../viewmodel/feedback/feedbackSheet.js';
import { useFeedbackRetries } from '../../viewmodel/feedback/outbox.js';
import { useFeedbackForm } from '../../viewmodel/feedback/useFeedbackForm.js';
import FeedbackSheet from './FeedbackSheet.jsx';

/** Mounted once, for as long as the app runs. */
const FeedbackHost = () => {
  const screen = useFeedbackSheet((sheet) => sheet.screen);
  const { control, send } = useFeedbackForm();
  useFeedbackRetries();
  return screen ? <FeedbackSheet screen={screen} control={control} onSend={send} /> : null;
};

export default FeedbackHost;
