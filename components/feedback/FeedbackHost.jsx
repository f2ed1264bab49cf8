// PLACEHOLDER
const FeedbackHost = () => null;

export default FeedbackHost;
