import type { SqlExecutor } from '../../platform/Database';
import type { StorageAdapters } from '../../platform/PlatformAdapters';

export interface FileMove {
  source: string;
  destination: string;
}

/**
 * Writes rows and moves files as one unit: a failed move rolls the rows back, and a failed commit
 * moves the files back.
 */
export async function commitWithFileMoves(
  { database, fileSystem }: StorageAdapters,
  moves: FileMove[],
  writeRows: (transaction: SqlExecutor) => Promise<void>,
): Promise<void> {
  const completedMoves: FileMove[] = [];
  try {
    await database.transaction(async transaction => {
      await writeRows(transaction);
      for (const move of moves) {
        await fileSystem.moveFile(move.source, move.destination);
        completedMoves.push(move);
      }
    });
  } catch (error) {
    // One file that cannot move back must not strand the others.
    await Promise.allSettled(
      completedMoves.map(move => fileSystem.moveFile(move.destination, move.source)),
    );
    throw error;
  }
}
