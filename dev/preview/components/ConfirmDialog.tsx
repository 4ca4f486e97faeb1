import type {ReactElement} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {AppText, Button} from '../../../components/generic';
import type {ConfirmDialogProps} from '../../../services/interfaces';
import {
  createThemedStyles,
  dialogButtonVariants,
  getRaisedColor,
  MAX_DIALOG_WIDTH,
  radii,
} from '../../../stylesheets';

/** Has the layout of the phone's dialog, whose library does not load in a browser. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  actions,
  onDismiss,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal transparent visible={isVisible} onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <Pressable
          aria-hidden
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <ScrollView
          role="alertdialog"
          aria-label={title}
          style={styles.dialog}
          contentContainerStyle={styles.content}>
          <AppText role="heading" variant="subtitle">
            {title}
          </AppText>
          <AppText
            variant="bodySmall"
            color="secondaryText"
            style={styles.message}>
            {message}
          </AppText>
          {actions.map(({label, role, onPress}) => (
            <Button
              key={label}
              label={label}
              variant={dialogButtonVariants[role]}
              onPress={onPress}
            />
          ))}
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    backgroundColor: 'rgba(0, 0, 0, 0.3)',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.sheet,
    backgroundColor: getRaisedColor(colors),
  },
  content: {gap: 8, padding: 20, paddingBottom: 12},
  message: {marginBottom: 12},
}));
