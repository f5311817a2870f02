export type { Budget } from './budget';
export { colourOf, fitTitle, shopQueries, sizeLabelOf, sizeOf, type Fit } from './fit';
export { mentionsProduct } from './mentions';
export { readShopping, type Move, type ShoppingReading } from './read-shopping';
export { refineWish, type Wish } from './wish';
