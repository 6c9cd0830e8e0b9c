import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

/** Fewer rows than this are shown rather than replaced by a button. */
const MIN_HIDDEN_ROW_COUNT = 4;

interface TruncatedCardProps<Item> {
  items: Item[];
  /** The number of rows that a truncated card shows. */
  previewRowCount: number;
  renderRow: (item: Item) => ReactElement;
  onShowMore: () => void;
  header?: ReactNode;
  /** The rows below the items. */
  children?: ReactNode;
}

/** A card with the first rows of a long list and a button for the rest. */
export function TruncatedCard<Item>({
  items,
  previewRowCount,
  renderRow,
  onShowMore,
  header,
  children,
}: TruncatedCardProps<Item>): ReactElement {
  const { t } = useTranslation();
  const hiddenRowCount = items.length - previewRowCount;
  const isTruncated = hiddenRowCount >= MIN_HIDDEN_ROW_COUNT;
  return (
    <Card>
      {header}
      {(isTruncated ? items.slice(0, previewRowCount) : items).map((item, index) => (
        <Fragment key={index}>{renderRow(item)}</Fragment>
      ))}
      {isTruncated && (
        <Button
          variant="text"
          label={t('plan.showMore', { total: hiddenRowCount })}
          onPress={onShowMore}
        />
      )}
      {children}
    </Card>
  );
}
