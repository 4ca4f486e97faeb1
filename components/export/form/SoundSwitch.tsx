import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Project} from '../../../models';
import type {ExportReview} from '../../../services/export/exportReview';
import {IconTile, SwitchRow} from '../../generic';

type SoundSwitchProps = {
  project: Project;
  review: ExportReview;
  isMaskingEnabled: boolean;
  isOn: boolean;
  isDisabled: boolean;
  onChange(isOn: boolean): void;
};

type SoundStatus =
  | 'unavailable'
  | 'removed'
  | 'unchecked'
  | 'redacted'
  | 'unchanged';

function getSoundStatus({
  project,
  review,
  isMaskingEnabled,
  isOn,
}: SoundSwitchProps): SoundStatus {
  if (!project.hasAudio) {
    return 'unavailable';
  }
  if (!isOn) {
    return 'removed';
  }
  if (review.hasUncheckedNarration) {
    return 'unchecked';
  }
  return isMaskingEnabled && project.hasMic ? 'redacted' : 'unchanged';
}

export function SoundSwitch(props: SoundSwitchProps): ReactElement {
  const {t} = useTranslation();
  const {project, isOn, isDisabled, onChange} = props;
  const status = getSoundStatus(props);
  const hasSound = isOn && project.hasAudio;
  return (
    <SwitchRow
      title={t('exportScreen.sound.title')}
      subtitle={t(`exportScreen.sound.${status}`)}
      subtitleColor={status === 'unchecked' ? 'warning' : 'secondaryText'}
      leading={
        <IconTile
          icon={hasSound ? Volume2 : VolumeOff}
          tone={status === 'unchecked' ? 'warning' : 'primary'}
        />
      }
      isOn={hasSound}
      isDisabled={isDisabled || !project.hasAudio}
      onChange={onChange}
    />
  );
}
