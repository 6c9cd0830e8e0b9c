import type { IconName } from '../types/icon';
import type { ActivityHint } from '../types/route';

export const ACTIVITY_ICONS: Record<ActivityHint, IconName> = {
  hiking: 'mdi:hiking',
  cycling: 'mdi:bike',
  running: 'mdi:run',
  travel: 'mdi:bag-suitcase',
  unknown: 'mdi:arrow-left-right',
};
