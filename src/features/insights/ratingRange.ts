import { RATING_VALUES } from '@/domain/reflection';

export const MIN_RATING = Math.min(...RATING_VALUES);
export const MAX_RATING = Math.max(...RATING_VALUES);
