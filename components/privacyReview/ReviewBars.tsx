import {useIsFocused} from '@react-navigation/native';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Rect} from '../../models';
import {ActionBar, Button, useBackHandler, useCloseScreen} from '../generic';

type ReviewBarProps = {canAddRegion: boolean; onAddRegion(): void};

type DrawingBarProps = {onAddRegion(rect: Rect): void; onCancel(): void};

const CENTERED_REGION: Rect = {x: 0.2, y: 0.45, w: 0.6, h: 0.1};

export function ReviewBar({
  canAddRegion,
  onAddRegion,
}: ReviewBarProps): ReactElement {
  const {t} = useTranslation();
  const closeReview = useCloseScreen();

  return (
    <ActionBar>
      <Button
        label={t('privacyReview.addRegion')}
        icon={SquareDashed}
        variant="tonal"
        style={styles.firstButton}
        isDisabled={!canAddRegion}
        onPress={onAddRegion}
      />
      <Button label={t('common.done')} isExpanded onPress={closeReview} />
    </ActionBar>
  );
}

/** Cancels drawing, or adds a region without a gesture. */
export function DrawingBar({
  onAddRegion,
  onCancel,
}: DrawingBarProps): ReactElement {
  const {t} = useTranslation();
  useBackHandler(useIsFocused(), onCancel);
  return (
    <ActionBar>
      <Button
        label={t('common.cancel')}
        variant="neutral"
        isExpanded
        onPress={onCancel}
      />
      <Button
        label={t('privacyReview.drawing.addCentered')}
        variant="tonal"
        isExpanded
        onPress={() => onAddRegion(CENTERED_REGION)}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({firstButton: {minWidth: '49%'}});
