import { WEEKDAYS } from '../../model/diary/calendar.js';
import Choice from '../common/Choice.jsx';

const OPTIONS = { region: 'As my region', Monday: 'Monday', Sunday: 'Sunday', Saturday: 'Saturday' };

/** `value` counts from Sunday, and null follows the phone's region. */
const WeekStartChoice = ({ value, onChange }) => (
  <Choice
    label="Week starts on"
    options={OPTIONS}
    value={WEEKDAYS[value] ?? 'region'}
    onChange={(option) => onChange(option === 'region' ? null : WEEKDAYS.indexOf(option))}
  />
);

export default WeekStartChoice;
