import type { Translation } from '../en';

export const editing: Translation['editing'] = {};
