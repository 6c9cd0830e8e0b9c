import { bisector } from 'd3-array';
import type { IndexRange, RoutePath } from '../types/geometry';
import { forEachChunk } from '../utils/scheduler';
import {
  isIncludedLine,
  sliceLine,
  type DisplayLine,
  type DistanceRange,
  type IncludedLine,
} from './displayLines';
import { serializeFeatureCollection, serializeLineString } from './geoJsonText';

const PIECE_EDGE_COUNT = 400;

interface LinePiece extends DistanceRange {
  line: IncludedLine;
}

/**
 * The path cut into short LineStrings with the properties `kind` and `pieceIndex`. A range of the
 * path is drawn by filtering them, so that a drag sends the map only the few pieces at its ends.
 */
export interface LinePieces {
  path: RoutePath;
  pieces: LinePiece[];
  geoJson: string;
}

interface PieceSelection {
  /** The range contains all of each piece strictly between these two. */
  firstPieceIndex: number;
  lastPieceIndex: number;
  endsGeoJson: string;
}

const startBisector = bisector((piece: LinePiece) => piece.startM);
const endBisector = bisector((piece: LinePiece) => piece.endM);

export async function buildLinePieces(lines: DisplayLine[], path: RoutePath): Promise<LinePieces> {
  const pieces: LinePiece[] = [];
  const features: string[] = [];
  for (const line of lines.filter(isIncludedLine)) {
    const appendPiece = (startIndex: number, endIndex: number): void => {
      const properties = { kind: line.kind, pieceIndex: pieces.length };
      features.push(
        serializeLineString(line.positions.slice(startIndex, endIndex + 1), properties),
      );
      pieces.push({ line, startM: line.cumDist[startIndex], endM: line.cumDist[endIndex] });
    };
    await forEachChunk(line.positions.length - 1, appendPiece, PIECE_EDGE_COUNT);
  }
  return { path, pieces, geoJson: serializeFeatureCollection(features) };
}

export function selectPieces({ path, pieces }: LinePieces, range: IndexRange): PieceSelection {
  const startM = path.cumDist[range.startIndex];
  const endM = path.cumDist[range.endIndex];
  const firstPieceIndex = endBisector.right(pieces, startM);
  const lastPieceIndex = startBisector.left(pieces, endM) - 1;

  // The map applies new data and a new filter in different frames. Repeating the inner neighbour
  // of each end prevents a gap in between.
  const endIndexes = new Set([
    firstPieceIndex,
    firstPieceIndex + 1,
    lastPieceIndex - 1,
    lastPieceIndex,
  ]);
  const features = [...endIndexes]
    .filter(index => index >= firstPieceIndex && index <= lastPieceIndex)
    .map(index => {
      const piece = pieces[index];
      const overlap = { startM: Math.max(piece.startM, startM), endM: Math.min(piece.endM, endM) };
      return serializeLineString(sliceLine(piece.line, path, overlap), { kind: piece.line.kind });
    });
  return { firstPieceIndex, lastPieceIndex, endsGeoJson: serializeFeatureCollection(features) };
}
