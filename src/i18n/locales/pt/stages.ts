import type { Translation } from '../en';

export const stages: Translation['stages'] = {};
