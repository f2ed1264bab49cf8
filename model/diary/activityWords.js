import { words } from '../foods/text.js';

// What people call the commonest activities, in English, Dutch, Spanish and French.
const EVERYDAY_WORDS = {
  Walking: 'walking stroll wandelen wandeling lopen caminar caminata andar paseo pasear marcher promenade balade',
  Cycling: 'cycling bike biking bicycle fietsen wielrennen bicicleta ciclismo vélo cyclisme',
  Running: 'running hardlopen rennen correr carrera courir course',
  Swimming: 'swimming pool zwemmen zwembad natación nadar piscina alberca natation nager piscine',
  'Strength training': 'weights lifting gym krachttraining fitness sportschool pesas gimnasio musculación musculation',
  Dancing: 'dancing dance zumba dansen bailar baile danser',
  'Exercise bike': 'spinning hometrainer',
  Football: 'football soccer voetballen fútbol',
  Hiking: 'hiking hike trekking senderismo excursión randonnée',
};

/** Folded words that a listed type is found by, besides its name. */
export const everydayWords = (type) => (Object.hasOwn(EVERYDAY_WORDS, type) ? words(EVERYDAY_WORDS[type]) : []);
