import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listSplittableRanges } from '../../geometry/listSplittableRanges';
import { isLoop } from '../../geometry/pathLookup';
import type { IconName } from '../../types/icon';
import type { RouteDetail } from '../../types/route';
import { Card } from '../common/Card';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';

const ITEM_ICONS = {
  reverse: 'swap-horizontal-outline',
  trim: 'cut-outline',
  export: 'share-outline',
  split: 'git-commit-outline',
  moveStart: 'flag-outline',
  addWaypoint: 'location-outline',
  duplicate: 'copy-outline',
  restore: 'arrow-undo-outline',
  delete: 'trash-outline',
} satisfies Record<string, IconName>;

export type RouteMenuItem = keyof typeof ITEM_ICONS;

interface RouteMenuSheetProps {
  detail: RouteDetail;
  onSelect: (item: RouteMenuItem) => void;
  onClose: () => void;
}

export function RouteMenuSheet({ detail, onSelect, onClose }: RouteMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const { route, path } = detail;
  const hasLine = path.distanceM > 0;

  function getRowProps(item: RouteMenuItem): ListRowProps {
    return {
      icon: ITEM_ICONS[item],
      title: t(`editing.menu.${item}`),
      onPress: () => onSelect(item),
    };
  }

  return (
    <Sheet title={route.name} onClose={onClose}>
      {!hasLine && <Notice text={t('editing.menu.needsLine')} />}
      <Card>
        <ListRow {...getRowProps('reverse')} isDisabled={!hasLine} />
        <ListRow {...getRowProps('trim')} isDisabled={!hasLine} />
        <ListRow {...getRowProps('export')} />
      </Card>
      <Card>
        {listSplittableRanges(detail).length > 0 && <ListRow {...getRowProps('split')} />}
        {isLoop(path) && <ListRow {...getRowProps('moveStart')} />}
        <ListRow {...getRowProps('addWaypoint')} />
        <ListRow {...getRowProps('duplicate')} />
        {route.editVersion > 0 && <ListRow {...getRowProps('restore')} />}
      </Card>
      <Card>
        <ListRow {...getRowProps('delete')} isDestructive />
      </Card>
    </Sheet>
  );
}
