import { fr } from 'date-fns/locale/fr';
import { messages } from './messages.po';

export default { messages, dateWords: fr, datePattern: (pattern) => pattern };
