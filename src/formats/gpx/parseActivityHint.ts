import type { Activity, ActivityHint } from '../../types/route';

/** In order of precedence: "motorbike" is travel and "trail_running" is running. */
const ACTIVITY_PATTERNS: [Activity, RegExp][] = [
  ['travel', /motor|\b(?:travel|driv|auto|car\b|bus\b|taxi|train\b)/],
  // Older Strava exports write a number: 1, 17 and 18 are rides, 9 a run, 4 a hike and 10 a walk.
  ['cycling', /cycl|bik(?:e|ing)|ride\b|\b(?:mtb|gravel)|^(?:1|17|18)$/],
  ['running', /run(?:ning)?\b|\bjog|^9$/],
  ['hiking', /hik(?:e|ing)|walk|\b(?:trek|mountaineer)|^(?:4|10)$/],
];

/** Maps the free-text `type` of a trk or rte to an activity. */
export function parseActivityHint(type: string): ActivityHint {
  const words = type.toLowerCase().replaceAll('_', ' ');
  return ACTIVITY_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'unknown';
}
