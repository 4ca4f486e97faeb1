import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {Portal} from 'react-native-paper';
import {MOTION_DURATION_MS} from '../../../stylesheets';
import {useBackHandler} from '../hooks/useBackHandler';
import {SheetPanel, type SheetProps} from './SheetPanel';

/** Leaves time for the closing animation to start and to finish. */
const UNMOUNT_DELAY_MS = MOTION_DURATION_MS + 100;

/**
 * A bottom sheet as tall as its content. It renders in a portal, so `children` see the
 * app's contexts but not the screen's. They keep their last content while the sheet closes.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const isOpen = useIsFocused() && props.isOpen;
  const [lastOpenProps, setLastOpenProps] = useState<SheetProps>();
  if (isOpen && lastOpenProps !== props) {
    setLastOpenProps(props);
  }

  useBackHandler(isOpen, props.onClose);

  useEffect(() => {
    if (isOpen || !lastOpenProps) {
      return undefined;
    }
    const timeout = setTimeout(
      () => setLastOpenProps(undefined),
      UNMOUNT_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [isOpen, lastOpenProps]);

  if (!lastOpenProps) {
    return null;
  }
  return (
    <Portal>
      <SheetPanel {...lastOpenProps} isOpen={isOpen} />
    </Portal>
  );
}
