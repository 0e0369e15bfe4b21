import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/**
 * A FlashList cell that drops a layout event for an index that it no longer shows. FlashList throws
 * if such an event arrives after its data became shorter, as during fast typing in a search.
 */
export function ListCell({ index, onLayout, ...props }: ListCellProps): ReactNode {
  const shownIndex = useRef<number | null>(null);

  useLayoutEffect(() => {
    shownIndex.current = index;
    return () => {
      shownIndex.current = null;
    };
  }, [index]);

  return (
    <View
      {...props}
      onLayout={(event) => {
        if (shownIndex.current === index) onLayout?.(event);
      }}
    />
  );
}
