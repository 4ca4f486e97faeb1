import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {
  listRequiredPrompts,
  type ExportReview,
} from '../../services/export/exportReview';
import {usePrompt, useRootNavigation, useServices} from '../generic';
import type {ExportSelection} from './form/useExportSelection';

type MaskAnswer = 'hideAll' | 'review' | 'keepVisible';

/**
 * Returns a function that asks about everything unreviewed. It resolves with the selection
 * as the answers changed it, or with undefined, and no change, when the export must not start.
 */
export function useReviewPrompts(
  projectId: string,
): (selection: ExportSelection) => Promise<ExportSelection | undefined> {
  const {t} = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const {requestChoice} = usePrompt();

  function requestMaskAnswer({
    unreviewedCount,
    corruptMaskCount,
  }: ExportReview): Promise<MaskAnswer | undefined> {
    const suggestionCount = unreviewedCount - corruptMaskCount;
    const hasSuggestions = suggestionCount > 0;
    return requestChoice<MaskAnswer>({
      title: hasSuggestions
        ? t('exportScreen.unreviewed.title', {count: suggestionCount})
        : t('privacyReview.corruptMasks.title', {count: corruptMaskCount}),
      message: compact([
        hasSuggestions && t('exportScreen.unreviewed.message'),
        corruptMaskCount > 0 && t('exportScreen.unreviewed.corruptMessage'),
      ]).join(' '),
      choices: compact([
        hasSuggestions && {
          value: 'hideAll',
          label: t('exportScreen.unreviewed.hideAll'),
          role: 'primary',
        },
        {
          value: 'review',
          label: t('exportScreen.unreviewed.review'),
          role: hasSuggestions ? 'default' : 'primary',
        },
        {
          value: 'keepVisible',
          label: t('exportScreen.unreviewed.keepVisible'),
          role: 'destructive',
        },
      ] as const),
    });
  }

  function requestSoundAnswer(): Promise<boolean | undefined> {
    return requestChoice({
      title: t('exportScreen.narration.title'),
      message: t('exportScreen.narration.message'),
      choices: [
        {
          value: false,
          label: t('exportScreen.narration.remove'),
          role: 'primary',
        },
        {
          value: true,
          label: t('exportScreen.narration.keep'),
          role: 'destructive',
        },
      ],
    });
  }

  return async selection => {
    const review = services.exports.getReview(projectId);
    const prompts = listRequiredPrompts(review, selection);

    const maskAnswer = prompts.includes('unreviewedMasks')
      ? await requestMaskAnswer(review)
      : 'keepVisible';
    if (maskAnswer === undefined) {
      return undefined;
    }
    if (maskAnswer === 'review') {
      navigation.navigate('PrivacyReview', {projectId});
      return undefined;
    }

    const isSoundIncluded = prompts.includes('uncheckedNarration')
      ? await requestSoundAnswer()
      : selection.isSoundIncluded;
    if (isSoundIncluded === undefined) {
      return undefined;
    }

    if (maskAnswer === 'hideAll') {
      services.privacy.acceptAllSuggestions(projectId);
      return {...selection, isSoundIncluded, isMaskingEnabled: true};
    }
    return {...selection, isSoundIncluded};
  };
}
