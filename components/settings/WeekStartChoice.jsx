import { t } from '@lingui/core/macro';
import Choice from '../common/Choice.jsx';

const WEEK_STARTS = { region: null, monday: 1, sunday: 0, saturday: 6 };

/** `value` counts from Sunday, and null follows the phone's region. */
const WeekStartChoice = ({ value, onChange }) => (
  <Choice
    label={t`Week starts on`}
    options={{ region: t`As my region`, monday: t`Monday`, sunday: t`Sunday`, saturday: t`Saturday` }}
    value={Object.keys(WEEK_STARTS).find((option) => WEEK_STARTS[option] === value)}
    onChange={(option) => onChange(WEEK_STARTS[option])}
  />
);

export default WeekStartChoice;
