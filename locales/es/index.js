import { es } from 'date-fns/locale/es';
import { messages } from './messages.po';

// "6 de enero de 2027"
const datePattern = (pattern) => pattern.replace('d MMMM', "d 'de' MMMM").replace('MMMM y', "MMMM 'de' y");

export default { messages, dateWords: es, datePattern };
