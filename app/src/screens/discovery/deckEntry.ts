export { Deck } from './Deck';
