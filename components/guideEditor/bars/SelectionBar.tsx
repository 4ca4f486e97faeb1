import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MIN_MERGE_COUNT} from '../../../services/guide/stepEdits';
import {Button} from '../../generic';
import {useEditorLayout} from '../useEditorLayout';
import {EditorBar} from './EditorBar';

type SelectionBarProps = {
  selectedCount: number;
  onDelete(): void;
  onMerge(): void;
};

export function SelectionBar({
  selectedCount,
  onDelete,
  onMerge,
}: SelectionBarProps): ReactElement {
  const {t} = useTranslation();
  const {isStoryboard, isNarrow} = useEditorLayout();
  const canMerge = selectedCount >= MIN_MERGE_COUNT;

  return (
    <EditorBar>
      <Button
        label={t('common.delete')}
        icon={Trash}
        variant="destructive"
        isSmall={isStoryboard}
        isExpanded={isNarrow}
        isDisabled={selectedCount === 0}
        onPress={onDelete}
      />
      <Button
        label={
          canMerge && !isNarrow
            ? t('guideEditor.merge.actionWithCount', {count: selectedCount})
            : t('guideEditor.merge.action')
        }
        icon={Merge}
        isSmall={isStoryboard}
        isExpanded
        isDisabled={!canMerge}
        onPress={onMerge}
      />
    </EditorBar>
  );
}
