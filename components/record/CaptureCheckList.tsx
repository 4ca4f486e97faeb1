import {union} from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CaptureCheck, CaptureCheckKey, CaptureRemedy} from '../../models';
import {
  Button,
  IconTile,
  ListRow,
  useAction,
  useOpenTab,
  useServices,
} from '../generic';

type CaptureCheckListProps = {
  /** Undefined until the first run has ended. */
  checks: CaptureCheck[] | undefined;
  onRepeatChecks(): Promise<unknown>;
};

const CHECK_KEYS: CaptureCheckKey[] = [
  'device',
  'storage',
  'micPermission',
  'photoPermission',
  'replayKit',
];

const TILES_BY_RESULT = {
  pending: {icon: Ellipsis, tone: 'neutral'},
  pass: {icon: Check, tone: 'success'},
  warn: {icon: TriangleAlert, tone: 'warning'},
  fail: {icon: X, tone: 'error'},
} as const;

export function CaptureCheckList({
  checks,
  onRepeatChecks,
}: CaptureCheckListProps): ReactElement[] {
  const {t} = useTranslation();
  const {permissions} = useServices().platform;
  const openTab = useOpenTab();

  const [applyRemedy] = useAction(async (remedy: CaptureRemedy) => {
    switch (remedy) {
      case 'requestMicrophone':
        await permissions.requestPermission('microphone');
        return onRepeatChecks();
      case 'openSystemSettings':
        return permissions.openSystemSettings();
      case 'manageStorage':
        return openTab('Settings');
      case 'checkAgain':
        return onRepeatChecks();
    }
  });

  // A failed check disables the record buttons, so it comes first, where a small screen shows it.
  const failedKeys = (checks ?? [])
    .filter(({result}) => result === 'fail')
    .map(({key}) => key);

  return union(failedKeys, CHECK_KEYS).map(key => {
    const check = checks?.find(candidate => candidate.key === key);
    const title = t(`record.checks.${key}`);
    const result = check?.result ?? 'pending';
    const resultText = t(`record.results.${result}`);
    const remedy = check?.remedy;
    return (
      <ListRow
        key={key}
        aria-label={`${title}: ${resultText}. ${check?.message ?? ''}`}
        title={title}
        subtitle={check?.message ?? resultText}
        leading={
          <IconTile {...TILES_BY_RESULT[result]} shape="circle" size={32} />
        }
        isCompact
        actions={
          remedy && (
            <Button
              isSmall
              variant="text"
              label={t(`record.remedies.${remedy}`)}
              accessibilityLabel={`${title}: ${t(`record.remedies.${remedy}`)}`}
              onPress={() => applyRemedy(remedy)}
            />
          )
        }
      />
    );
  });
}
