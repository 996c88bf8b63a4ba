export { SwipePile as Pile } from './SwipePile';
