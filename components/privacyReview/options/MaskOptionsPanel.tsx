import {useIsFocused} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Mask} from '../../../models';
import {createThemedStyles} from '../../../stylesheets';
import {Button, ScrollColumn, Sheet, useBackHandler} from '../../generic';
import {usePanelLayout, type Playback} from '../../player';
import type {MaskActions} from '../useMaskActions';
import type {MaskSelection} from '../useMaskSelection';
import {MaskOptions} from './MaskOptions';

type MaskOptionsPanelProps = {
  masks: Mask[];
  playback: Playback;
  selection: MaskSelection;
  actions: MaskActions;
};

/** Covers the list with the mask's options and leaves the player usable: as a sheet, or beside the player. */
export function MaskOptionsPanel({
  selection,
  ...optionsProps
}: MaskOptionsPanelProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isBesidePlayer} = usePanelLayout();
  const {optionsMask, closeOptions, clearSelection} = selection;
  const isOpen = optionsMask !== undefined;
  const options = optionsMask && (
    <MaskOptions {...optionsProps} mask={optionsMask} onDone={clearSelection} />
  );
  useBackHandler(useIsFocused() && isOpen && isBesidePlayer, closeOptions);

  if (!isBesidePlayer) {
    return (
      <Sheet isOpen={isOpen} hasBackdrop={false} onClose={closeOptions}>
        {options}
      </Sheet>
    );
  }
  return isOpen ? (
    <View style={styles.panel}>
      <ScrollColumn>
        <Button
          label={t('privacyReview.backToList')}
          icon={ChevronLeft}
          variant="text"
          isSmall
          onPress={closeOptions}
          style={styles.backButton}
        />
        {options}
      </ScrollColumn>
    </View>
  ) : null;
}

const useStyles = createThemedStyles(colors => ({
  panel: {...StyleSheet.absoluteFill, backgroundColor: colors.background},
  backButton: {alignSelf: 'flex-start', marginTop: 4},
}));
