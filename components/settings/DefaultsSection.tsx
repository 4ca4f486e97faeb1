import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {VIDEO_FORMATS} from '../../models';
import {
  LanguageRow,
  ListRow,
  SegmentedControl,
  SwitchRow,
  useAction,
  useServices,
  useSettings,
} from '../generic';

export function DefaultsSection(): ReactElement {
  const {t} = useTranslation();
  const {platform, storage} = useServices();
  const {defaultLanguage, defaultVideoFormat, isModelRefinementEnabled} =
    useSettings();
  const [updateSettings] = useAction(storage.settings.updateSettings);
  const {data: isModelEligible} = useQuery({
    queryKey: ['isModelEligible', defaultLanguage],
    queryFn: () => platform.wordingRefiner.isEligible(defaultLanguage),
  });

  return (
    <>
      <LanguageRow title={t('settings.language')} />
      <ListRow accessible={false} title={t('settings.videoShape')}>
        <View style={styles.videoFormats}>
          <SegmentedControl
            label={t('settings.videoShape')}
            options={VIDEO_FORMATS.map(value => ({
              value,
              label: t(`settings.videoFormats.${value}`),
            }))}
            value={defaultVideoFormat}
            onChange={format => updateSettings({defaultVideoFormat: format})}
          />
        </View>
      </ListRow>
      {isModelEligible && (
        <SwitchRow
          title={t('settings.refineWording')}
          subtitle={t('settings.refineWordingDetail')}
          isOn={isModelRefinementEnabled}
          onChange={isOn => updateSettings({isModelRefinementEnabled: isOn})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  videoFormats: {marginTop: 8, marginBottom: 2},
});
