import type { RunStart } from './PointRuns';

const MATCHES_PER_BATCH = 1_000;

/**
 * Passes the consecutive matches of a sticky pattern, from start.tagIndex on, to handleMatch.
 * Returns the index at which the last one ends, or null without a match.
 */
export async function matchRun(
  start: RunStart,
  pattern: RegExp,
  handleMatch: (match: RegExpExecArray) => void,
): Promise<number | null> {
  const { source, tagIndex } = start;
  let endIndex = tagIndex;
  const matchFullBatch = (): boolean => {
    pattern.lastIndex = endIndex;
    for (let matchCount = 0; matchCount < MATCHES_PER_BATCH; matchCount++) {
      const match = pattern.exec(source);
      if (!match) {
        return false;
      }
      endIndex = pattern.lastIndex;
      handleMatch(match);
    }
    return true;
  };
  while (matchFullBatch()) {
    await start.finishBatch(endIndex);
  }
  return endIndex > tagIndex ? endIndex : null;
}
