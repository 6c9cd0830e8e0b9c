import type { Translation } from '../en';

export const library: Translation['library'] = {};
