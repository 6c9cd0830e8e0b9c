import type { Translation } from '../en';

export const route: Translation['route'] = {};
