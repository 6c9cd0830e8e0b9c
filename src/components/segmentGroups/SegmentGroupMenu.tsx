import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isOnlyIncludedGroup } from '../../geometry/segmentGroupEdits';
import type { SegmentGroup } from '../../geometry/segmentGroupSummaries';
import { useSegmentGroupActions } from '../../hooks/segmentGroups/useSegmentGroupActions';
import type { RouteDetail } from '../../types/route';
import { Card } from '../common/Card';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ListRow } from '../common/ListRow';
import { NameDialog } from '../common/NameDialog';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';
import { ExportSheet } from '../export/ExportSheet';
import { formatGroupName } from './formatGroupName';
import { SegmentGroupNumber } from './SegmentGroupNumber';

interface SegmentGroupMenuProps {
  detail: RouteDetail;
  group: SegmentGroup;
  onClose: () => void;
}

/** The sheet of one group's actions. An action's own dialog or sheet replaces it. */
export function SegmentGroupMenu({ detail, group, onClose }: SegmentGroupMenuProps): ReactElement {
  const { t } = useTranslation();
  const actions = useSegmentGroupActions(detail, group);
  const [modal, setModal] = useState<'actions' | 'rename' | 'export' | 'delete'>('actions');
  const name = formatGroupName(group, t);
  const standaloneName =
    group.name ??
    t('stages.standaloneName', { number: group.number, routeName: detail.route.name });
  const isOnlyIncluded = isOnlyIncludedGroup(detail.segments, group.groupIndex);

  /** A failed write leaves the dialog open with the typed name. */
  async function handleRename(newName: string): Promise<void> {
    if (await actions.rename(newName)) {
      onClose();
    }
  }

  function handleSaveAsRoute(): void {
    onClose();
    actions.saveAsRoute(standaloneName);
  }

  function handleDelete(): void {
    onClose();
    actions.delete();
  }

  switch (modal) {
    case 'actions':
      return (
        <Sheet title={name} leading={<SegmentGroupNumber group={group} />} onClose={onClose}>
          <Card>
            <ListRow
              icon="mdi:pencil-outline"
              title={t('stages.rename')}
              onPress={() => setModal('rename')}
            />
            <SwitchRow
              icon="mdi:sigma"
              title={t('stages.include')}
              subtitle={t(isOnlyIncluded ? 'stages.onlyIncludedHint' : 'stages.includeHint')}
              isOn={group.isIncludedInStats}
              isDisabled={isOnlyIncluded}
              onChange={actions.setIncluded}
            />
            <ListRow
              icon="share-outline"
              title={t('stages.export')}
              onPress={() => setModal('export')}
            />
            <ListRow
              icon="duplicate-outline"
              title={t('stages.saveAsRoute')}
              onPress={handleSaveAsRoute}
            />
          </Card>
          <Card>
            <ListRow
              icon="trash-outline"
              title={t('stages.delete')}
              isDestructive
              onPress={() => setModal('delete')}
            />
          </Card>
        </Sheet>
      );
    case 'rename':
      return (
        <NameDialog
          title={t('stages.renameTitle')}
          label={t('stages.nameLabel')}
          initialName={name}
          onSubmit={handleRename}
          onCancel={onClose}
        />
      );
    case 'export':
      return (
        <ExportSheet
          detail={detail}
          segments={group.segments}
          name={standaloneName}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmDialog
          title={t('stages.deleteTitle')}
          message={t(isOnlyIncluded ? 'stages.deleteOnlyIncludedMessage' : 'stages.deleteMessage', {
            name,
          })}
          confirmLabel={t('common.delete')}
          onConfirm={handleDelete}
          onCancel={onClose}
        />
      );
  }
}
