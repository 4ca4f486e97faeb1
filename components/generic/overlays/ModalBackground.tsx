import {useEffect, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {create} from 'zustand';

const useModalCount = create<number>(() => 0);

/** Counts the caller as an open modal sheet while `isOpen`. */
export function useModalRegistration(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    useModalCount.setState(count => count + 1);
    return () => useModalCount.setState(count => count - 1);
  }, [isOpen]);
}

/** Hides `children` from screen readers while a modal sheet covers them. */
export function ModalBackground({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isCovered = useModalCount(count => count > 0);
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.background}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({background: {flex: 1}});
