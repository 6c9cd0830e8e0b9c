import type { Translation } from '../en';

export const settings: Translation['settings'] = {};
