import type { Translation } from '../en';

export const exporting: Translation['exporting'] = {};
