import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from '../../../models';

/** Returns `[size, onLayout]`. `size` is undefined before the first layout. */
export function useElementSize(): [
  Size | undefined,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size>();
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    setSize(current =>
      current?.width === width && current.height === height
        ? current
        : {width, height},
    );
  }, []);
  return [size, handleLayout];
}
