import en from './en.json';
import es from './es.json';
import pt from './pt.json';

export const STRINGS = { en, es, pt };
