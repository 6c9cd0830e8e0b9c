import type { RoutePath } from '../types/geometry';
import { forEachChunk } from '../utils/scheduler';

/** About one bucket for each point of a chart's width. */
const BUCKET_COUNT = 320;

export interface ProfileVertex {
  distanceM: number;
  elevationM: number;
}

interface Bucket {
  number: number;
  firstIndex: number;
  lowIndex: number;
  highIndex: number;
  lastIndex: number;
}

/**
 * Returns one curve for each stretch of the path that has elevation. It keeps the lowest and the
 * highest point of each distance bucket, so that no summit or valley is lost.
 */
export async function buildProfileCurves(path: RoutePath): Promise<ProfileVertex[][]> {
  const { smoothedEle, cumDist } = path;
  const bucketLengthM = Math.max(path.distanceM, 1) / BUCKET_COUNT;
  const stretches: Bucket[][] = [];
  let bucket: Bucket | null = null;

  await forEachChunk(path.pointCount, (start, end) => {
    for (let index = start; index < end; index++) {
      const ele = smoothedEle[index];
      if (Number.isNaN(ele)) {
        bucket = null;
        continue;
      }
      if (!bucket) {
        stretches.push([]);
      }
      const number = Math.floor(cumDist[index] / bucketLengthM);
      if (bucket?.number !== number) {
        bucket = { number, firstIndex: index, lowIndex: index, highIndex: index, lastIndex: index };
        stretches[stretches.length - 1].push(bucket);
      } else if (ele < smoothedEle[bucket.lowIndex]) {
        bucket.lowIndex = index;
      } else if (ele > smoothedEle[bucket.highIndex]) {
        bucket.highIndex = index;
      }
      bucket.lastIndex = index;
    }
  });

  return stretches.map(buckets =>
    listVertexIndexes(buckets).map(index => ({
      distanceM: cumDist[index],
      elevationM: smoothedEle[index],
    })),
  );
}

function listVertexIndexes(buckets: Bucket[]): number[] {
  const extremes = buckets.flatMap(({ lowIndex, highIndex }) => [lowIndex, highIndex]);
  const ends = [buckets[0].firstIndex, buckets[buckets.length - 1].lastIndex];
  return [...new Set([...ends, ...extremes])].sort((first, second) => first - second);
}
