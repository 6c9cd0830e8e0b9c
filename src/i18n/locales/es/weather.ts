import type { Translation } from '../en';

export const weather: Translation['weather'] = {};
