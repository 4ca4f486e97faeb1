import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Mask} from '../../../models';
import {getTermValueKey} from '../../../services/privacy/review/customTerms';
import {
  IconButton,
  IconTile,
  ListRow,
  useAction,
  useMasks,
  useServices,
  useSnackbar,
} from '../../generic';
import {PATTERN_ICONS} from '../patternIcons';

type TermRowProps = {projectId: string; term: string};

export function TermRow({projectId, term}: TermRowProps): ReactElement {
  const {t} = useTranslation();
  const {privacy} = useServices();
  const {showUndo} = useSnackbar();
  const valueKey = getTermValueKey(term);
  const masks = useMasks(projectId).filter(mask => mask.valueKey === valueKey);

  // The masks return first, so that the new scan keeps their decisions and edits.
  const [restoreTerm] = useAction((removedMasks: Mask[]) => {
    removedMasks.forEach(privacy.restoreMask);
    return privacy.addCustomTerm(projectId, term);
  });
  const [removeTerm] = useAction(() => {
    privacy.removeCustomTerm(projectId, term);
    showUndo(t('privacyReview.terms.removed', {term}), () =>
      restoreTerm(masks),
    );
  });

  return (
    <ListRow
      title={term}
      subtitle={
        masks.length > 0
          ? t('privacyReview.appearanceCount', {count: masks.length})
          : t('privacyReview.terms.textOnly')
      }
      leading={<IconTile icon={PATTERN_ICONS.customText} />}
      hasDivider={false}
      actions={
        <IconButton
          icon={Trash}
          iconSize={20}
          label={t('privacyReview.terms.remove', {term})}
          onPress={removeTerm}
        />
      }
    />
  );
}
