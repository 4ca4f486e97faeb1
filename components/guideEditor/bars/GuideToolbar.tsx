import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Button, ToolbarButton} from '../../generic';
import {useEditorLayout} from '../useEditorLayout';
import {EditorBar} from './EditorBar';

type GuideToolbarProps = {
  isDisabled: boolean;
  onAdd(): void;
  onSelect(): void;
  onRefine(): void;
  onRegenerate(): void;
};

/** From this width per unit of text scale, the four labels fit beside their icons in one line. */
const MIN_BUTTON_ROW_WIDTH = 610;

export function GuideToolbar({
  isDisabled,
  onAdd,
  onSelect,
  onRefine,
  onRegenerate,
}: GuideToolbarProps): ReactElement {
  const {t} = useTranslation();
  const {isStoryboard, listWidth} = useEditorLayout();
  const {fontScale} = useWindowDimensions();
  const isButtonRow =
    isStoryboard && listWidth / fontScale >= MIN_BUTTON_ROW_WIDTH;
  const actions = [
    {icon: Plus, label: t('guideEditor.actions.add'), onPress: onAdd},
    {
      icon: ListChecks,
      label: t('guideEditor.actions.select'),
      onPress: onSelect,
    },
    {
      icon: WandSparkles,
      label: t('guideEditor.actions.refine'),
      onPress: onRefine,
    },
    {
      icon: RefreshCw,
      label: t('guideEditor.actions.regenerate'),
      onPress: onRegenerate,
    },
  ];

  return (
    <EditorBar isToolbar={!isButtonRow}>
      {actions.map(action =>
        isButtonRow ? (
          <Button
            key={action.label}
            {...action}
            variant="tonal"
            isSmall
            isExpanded
            isDisabled={isDisabled}
          />
        ) : (
          <ToolbarButton
            key={action.label}
            {...action}
            isDisabled={isDisabled}
          />
        ),
      )}
    </EditorBar>
  );
}
