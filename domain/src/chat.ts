import { LIMITS } from './limits';

export const MESSAGE_LENGTH = { min: 1, max: LIMITS.longText.max };
