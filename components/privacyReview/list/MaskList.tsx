import TextSearch from 'lucide-react-native/icons/text-search';
import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import type {Mask} from '../../../models';
import {
  groupMasks,
  type MaskGroup,
} from '../../../services/privacy/review/groupMasks';
import {IconTile, ListRow, useColumnStyle} from '../../generic';
import {getMaskTitle} from '../getMaskTitle';
import type {MaskActions} from '../useMaskActions';
import type {MaskSelection} from '../useMaskSelection';
import {AppearanceRow} from './AppearanceRow';
import {GroupRow} from './GroupRow';
import {ListHeader} from './ListHeader';

type MaskListProps = {
  projectId: string;
  masks: Mask[];
  selection: MaskSelection;
  actions: MaskActions;
  /** Scrolls with the rows. */
  banner: ReactNode;
  onOpenTerms(): void;
};

/** A value, or one appearance of the expanded value. */
type ListItem = {group: MaskGroup; appearance?: Mask};

/** One row per value. A value with several appearances expands to list them. */
export function MaskList({
  projectId,
  masks,
  selection,
  actions,
  banner,
  onOpenTerms,
}: MaskListProps): ReactElement {
  const {t} = useTranslation();
  const [expandedValueKey, setExpandedValueKey] = useState<string>();
  const groups = useMemo(() => groupMasks(masks), [masks]);
  const items = useMemo(
    () =>
      groups.flatMap((group): ListItem[] =>
        group.valueKey === expandedValueKey
          ? [{group}, ...group.masks.map(appearance => ({group, appearance}))]
          : [{group}],
      ),
    [groups, expandedValueKey],
  );

  function openMask(mask: Mask): void {
    selection.revealMask(mask);
    selection.openOptions(mask);
  }

  function handleGroupPress(group: MaskGroup): void {
    if (group.masks.length === 1) {
      openMask(group.masks[0]);
    } else if (group.valueKey === expandedValueKey) {
      setExpandedValueKey(undefined);
      selection.clearSelection();
    } else {
      setExpandedValueKey(group.valueKey);
      selection.revealMask(group.masks[0]);
    }
  }

  function renderItem({
    item: {group, appearance},
  }: {
    item: ListItem;
  }): ReactElement {
    if (appearance) {
      return (
        <AppearanceRow
          mask={appearance}
          number={group.masks.indexOf(appearance) + 1}
          isSelected={appearance === selection.selectedMask}
          onPress={() => openMask(appearance)}
          onDecide={state => actions.setMaskState(appearance, state)}
        />
      );
    }
    const isExpanded = group.valueKey === expandedValueKey;
    return (
      <GroupRow
        group={group}
        title={getMaskTitle(group.masks[0], masks)}
        isExpanded={isExpanded}
        isSelected={
          !isExpanded && group.valueKey === selection.selectedMask?.valueKey
        }
        onPress={() => handleGroupPress(group)}
        onDecide={state => actions.setGroupState(group.valueKey, state)}
      />
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={({group, appearance}) => appearance?.id ?? group.valueKey}
      renderItem={renderItem}
      windowSize={5}
      contentContainerStyle={useColumnStyle()}
      ListHeaderComponent={
        <>
          {banner}
          <ListHeader
            projectId={projectId}
            groups={groups}
            onAcceptAll={actions.acceptAllSuggestions}
          />
        </>
      }
      ListFooterComponent={
        <ListRow
          title={t('privacyReview.terms.title')}
          titleColor="primary"
          subtitle={t('privacyReview.terms.description')}
          leading={<IconTile icon={TextSearch} />}
          hasChevron
          hasDivider={false}
          onPress={onOpenTerms}
        />
      }
    />
  );
}
