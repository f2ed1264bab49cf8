import { nl } from 'date-fns/locale/nl';
import { messages } from './messages.po';

// "wo", not "woe"
export default { messages, dateWords: nl, datePattern: (pattern) => pattern.replace(/\bEEE\b/, 'EEEEEE') };
