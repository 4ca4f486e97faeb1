import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {MAX_CUSTOM_TERM_LENGTH, type Project} from '../../../models';
import {
  getTermValueKey,
  isValidCustomTerm,
} from '../../../services/privacy/review/customTerms';
import {PAGE_PADDING} from '../../../stylesheets';
import {
  AppText,
  Button,
  Notice,
  ProgressBar,
  TextField,
  useAction,
  useServices,
} from '../../generic';
import {useActiveScan} from '../useActiveScan';

type SearchResult = {term: string; matchCount: number};

function ResultNotice({term, matchCount}: SearchResult): ReactElement {
  const {t} = useTranslation();
  return matchCount > 0 ? (
    <Notice
      tone="success"
      message={t('privacyReview.terms.found', {term, count: matchCount})}
    />
  ) : (
    <Notice
      tone="warning"
      title={t('privacyReview.terms.noMatchTitle', {term})}
      message={t('privacyReview.terms.noMatchMessage')}
    />
  );
}

export function TermForm({project}: {project: Project}): ReactElement {
  const {t} = useTranslation();
  const {privacy} = useServices();
  const scan = useActiveScan(project.id, ({kind}) => kind === 'term');
  const [draft, setDraft] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [result, setResult] = useState<SearchResult>();
  const isValid = isValidCustomTerm(draft);
  const isResultCurrent =
    result &&
    project.customTerms
      .map(getTermValueKey)
      .includes(getTermValueKey(result.term));

  const [submitTerm] = useAction(async () => {
    setIsSubmitted(true);
    if (!isValid) {
      return;
    }
    Keyboard.dismiss();
    setResult(undefined);
    const masks = await privacy.addCustomTerm(project.id, draft);
    setResult({term: draft.trim(), matchCount: masks.length});
    setDraft('');
    setIsSubmitted(false);
  });

  return (
    <View style={styles.form}>
      <AppText variant="bodySmall" color="secondaryText">
        {t('privacyReview.terms.explanation')}
      </AppText>
      <TextField
        label={t('privacyReview.terms.label')}
        value={draft}
        error={
          isSubmitted && !isValid
            ? t('privacyReview.terms.invalid', {limit: MAX_CUSTOM_TERM_LENGTH})
            : undefined
        }
        readOnly={scan !== undefined}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        onChangeText={setDraft}
        onSubmitEditing={() => submitTerm()}
      />
      {scan ? (
        <View style={styles.progressRow}>
          <View style={styles.progress}>
            <AppText variant="caption" color="secondaryText">
              {t('privacyReview.terms.searching')}
            </AppText>
            <ProgressBar
              fraction={scan.fraction}
              label={t('privacyReview.terms.searching')}
            />
          </View>
          <Button
            label={t('common.cancel')}
            variant="neutral"
            onPress={() => privacy.cancelScan(project.id, scan.valueKey)}
          />
        </View>
      ) : (
        <Button label={t('privacyReview.terms.submit')} onPress={submitTerm} />
      )}
      {isResultCurrent && <ResultNotice {...result} />}
    </View>
  );
}

const styles = StyleSheet.create({
  form: {gap: 12, paddingHorizontal: PAGE_PADDING, paddingBottom: 4},
  progressRow: {flexDirection: 'row', alignItems: 'center', gap: 16},
  progress: {flex: 1, gap: 8},
});
