// PLACEHOLDER
const LogAgainChips = () => null;

export default LogAgainChips;
