import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MaskState} from '../../../models';
import type {MaskGroup} from '../../../services/privacy/review/groupMasks';
import {
  Badge,
  IconButton,
  ListRow,
  useIsLargeText,
  type ListRowProps,
} from '../../generic';

type DecisionRowProps = ListRowProps & {
  state: MaskGroup['state'];
  /** Identifies the row in the labels of its buttons. */
  name: string;
  /** Shows the buttons that change an existing decision. */
  isReversible?: boolean;
  onDecide(state: MaskState): void;
};

const BADGE_PROPS = {
  accepted: {icon: EyeOff, tone: 'success'},
  rejected: {icon: Eye, tone: 'neutral'},
  mixed: {icon: EyeOff, tone: 'warning'},
} as const;

/** A row with Reject and Accept while undecided, and with its state afterwards. */
export function DecisionRow({
  state,
  name,
  isReversible,
  onDecide,
  ...rowProps
}: DecisionRowProps): ReactElement {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();

  if (state !== 'suggested' && !isReversible) {
    const badge = (
      <Badge
        {...BADGE_PROPS[state]}
        label={t(`privacyReview.states.${state}`)}
      />
    );
    return (
      <ListRow {...rowProps} trailing={!isLargeText && badge}>
        {isLargeText && <View style={styles.stackedBadge}>{badge}</View>}
      </ListRow>
    );
  }

  return (
    <ListRow
      {...rowProps}
      actions={
        <View style={styles.buttons}>
          <IconButton
            icon={X}
            iconSize={20}
            variant="outlined"
            label={t('privacyReview.rejectItem', {name})}
            isDisabled={state === 'rejected'}
            onPress={() => onDecide('rejected')}
          />
          <IconButton
            icon={Check}
            iconSize={20}
            variant="filled"
            label={t('privacyReview.acceptItem', {name})}
            isDisabled={state === 'accepted'}
            onPress={() => onDecide('accepted')}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: 8, marginRight: 12},
  stackedBadge: {alignItems: 'flex-start', paddingTop: 4},
});
