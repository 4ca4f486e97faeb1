import {xor} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  DOCUMENT_FORMATS,
  VIDEO_FORMATS,
  type ExportFormat,
  type Project,
} from '../../../models';
import type {ExportReview} from '../../../services/export/exportReview';
import {PAGE_PADDING} from '../../../stylesheets';
import {SectionLabel} from '../../generic';
import {DocumentFormatCard, VideoFormatCard} from './FormatCards';
import {MaskSwitch} from './MaskSwitch';
import {NoStepsNotice} from './NoStepsNotice';
import {ProblemReportRow} from './ProblemReportRow';
import {SoundSwitch} from './SoundSwitch';
import {TrimNotice} from './TrimNotice';
import {isFormatAvailable, type ExportSelection} from './useExportSelection';

type ExportFormProps = {
  project: Project;
  review: ExportReview;
  selection: ExportSelection;
  isDisabled: boolean;
  onChange(changes: Partial<ExportSelection>): void;
};

export function ExportForm({
  project,
  review,
  selection,
  isDisabled,
  onChange,
}: ExportFormProps): ReactElement {
  const {t} = useTranslation();
  const {formats, isMaskingEnabled, isSoundIncluded} = selection;
  const toggleFormat = (format: ExportFormat): void =>
    onChange({formats: xor(formats, [format])});

  return (
    <>
      <TrimNotice project={project} />
      <SectionLabel>{t('exportScreen.video')}</SectionLabel>
      <View style={styles.grid}>
        {VIDEO_FORMATS.map(format => (
          <VideoFormatCard
            key={format}
            project={project}
            format={format}
            isSelected={formats.includes(format)}
            isDisabled={isDisabled}
            onPress={() => toggleFormat(format)}
          />
        ))}
      </View>
      <SectionLabel>{t('exportScreen.documents')}</SectionLabel>
      {review.stepCount === 0 && <NoStepsNotice project={project} />}
      <View style={[styles.grid, styles.lastGrid]}>
        {DOCUMENT_FORMATS.map(format => (
          <DocumentFormatCard
            key={format}
            format={format}
            isSelected={formats.includes(format)}
            isDisabled={isDisabled || !isFormatAvailable(format, review)}
            onPress={() => toggleFormat(format)}
          />
        ))}
      </View>
      <MaskSwitch
        review={review}
        isOn={isMaskingEnabled}
        isDisabled={isDisabled}
        onChange={isOn => onChange({isMaskingEnabled: isOn})}
      />
      <SoundSwitch
        project={project}
        review={review}
        isMaskingEnabled={isMaskingEnabled}
        isOn={isSoundIncluded}
        isDisabled={isDisabled}
        onChange={isOn => onChange({isSoundIncluded: isOn})}
      />
      <ProblemReportRow project={project} isDisabled={isDisabled} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 4,
  },
  lastGrid: {paddingBottom: 8},
});
