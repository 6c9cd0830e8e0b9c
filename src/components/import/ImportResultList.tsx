import type { ReactElement } from 'react';
import type { FileResult } from '../../stores/importQueueStore';
import { CardList } from '../common/CardList';
import { ImportResultRow, type ImportResultHandlers } from './ImportResultRow';

interface ImportResultListProps extends ImportResultHandlers {
  results: FileResult[];
}

/** Lists the failures first, so that none is overlooked among many files. */
export function ImportResultList({ results, ...handlers }: ImportResultListProps): ReactElement {
  const failures = results.filter(({ outcome }) => outcome.status === 'failed');
  const others = results.filter(({ outcome }) => outcome.status !== 'failed');
  return (
    <CardList
      data={[...failures, ...others]}
      renderItem={({ item }) => <ImportResultRow result={item} {...handlers} />}
    />
  );
}
