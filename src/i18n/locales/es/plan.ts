import type { Translation } from '../en';

export const plan: Translation['plan'] = {};
