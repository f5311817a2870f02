/** Each value, with what it is called in English, Spanish and Portuguese, without accents. */
export type Synonyms = Record<string, string>;

export const COLOURS: Synonyms = {
  black: 'black|negr[oa]s?|pret[oa]s?|pretinh[oa]',
  white: 'white|blanc[oa]s?|branc[oa]s?',
  grey: 'gr[ae]y|gris(?:es)?|cinzas?|silver|platead[oa]s?|prata',
  blue: 'blue|navy|azul(?:es)?(?: marin[h]?o)?|azuis',
  red: 'red|roj[oa]s?|vermelh[oa]s?',
  green: 'green|verdes?',
  pink: 'pink|rosas?|rosad[oa]s?|rosita',
  purple: 'purple|morad[oa]s?|rox[oa]s?|lilas?|violeta',
  brown: 'brown|marro[mn](?:s|es)?|cafes?',
  yellow: 'yellow|amarill[oa]s?|amarel[oa]s?',
  orange: 'orange|naranjas?|laranjas?',
  beige: 'beige|bege',
};

export const LETTER_SIZES: Synonyms = {
  XXL: 'xxl|2xl|xxg|xgg|eeg',
  XL: 'xl|gg|xg|eg|extra (?:large|grandes?)|extragrandes?',
  XS: 'xs|pp|xch|ech|extra (?:small|chic[oa])',
  S: 's|p|ch|small|chic[oa]s?|pequen[oa]s?',
  M: 'm|medium|median[oa]s?|medi[oa]',
  L: 'l|g|large|grandes?',
};

export const BED_SIZES: Synonyms = {
  king: 'king',
  queen: 'queen',
  single: 'single|twin|individual(?:es)?|solteiro',
  double: 'double|full|matrimonial(?:es)?|casal',
};

/** What tells one listing from another, so that "wireless" finds "sem fio". */
export const FEATURES: Synonyms = {
  wireless: 'wireless|cordless|bluetooth|inalambric[oa]s?|sem fio|sin cables?',
  wired: 'wired|alambric[oa]s?|com fio|con cable',
  waterproof: 'waterproof|impermea\\w+|contra agua|prova d\\w? ?agua|prueba de agua',
  quiet: 'noise cancel\\w+|cancela\\w+ de ruido',
  leather: 'leather|couro|cuero|piel',
  cotton: 'cotton|algodao|algodon',
  steel: 'stainless|steel|inox\\w*|acero|aco',
  insulated: 'insulated|thermal|termic[oa]s?',
  nonstick: 'non ?stick|antiadh?erentes?',
  steam: 'steam|vapor',
  sport: 'sports?|gym|deportiv[oa]s?|esportiv[oa]s?|academia',
  gaming: 'gaming|gamer',
  mechanical: 'mechanical|mecanico',
  fast: 'fast|turbo|rapid[oa]',
  school: 'school|escolar|escuela|escola',
  laptop: 'laptop|notebook',
  men: 'mens?|hombres?|caballero|masculin[oa]|homem',
  women: 'womens?|mujer|dama|feminin[oa]|femenin[oa]|mulher',
  beach: 'beach|playa|praia',
  bath: 'bath|banh?o',
  desk: 'desk|table|escritorio|mesa',
  ground: 'ground|molido|moido',
  grain: 'whole beans?|granos?|graos?',
  instant: 'instant|soluble|soluvel',
  dark: 'dark|amargo',
  puppy: 'puppy|filhotes?',
  rechargeable: 'rechargeable|recargables?|recarregave(?:l|is)',
  liquid: 'liquid|liquido',
  powder: 'powder|polvo|em po',
  usbc: 'usb ?c|type c|tipo c',
  lightning: 'lightning|iphone',
};

const patterns = new Map<string, RegExp>();

/** Matches the alternatives as whole words. */
export function wholeWords(alternatives: string): RegExp {
  const pattern = patterns.get(alternatives) ?? new RegExp(`(?<!\\w)(?:${alternatives})(?!\\w)`);
  patterns.set(alternatives, pattern);
  return pattern;
}

export const findValue = (synonyms: Synonyms, text: string): string | null =>
  Object.entries(synonyms).find(([, names]) => wholeWords(names).test(text))?.[0] ?? null;
