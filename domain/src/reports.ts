import { LIMITS, type Range } from './limits';

export const REPORT_REASON: Range = { min: 1, max: LIMITS.longText.max };
