// PLACEHOLDER
const LogAgainButton = () => null;

export default LogAgainButton;
