import { useCallback, useState } from 'react';

/** Returns `[size, onLayout]`. `size` is `{width, height}`, or null before the first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    // A screen that is covered by another can report zero; it keeps its last size.
    if (width === 0) return;
    setSize((previous) =>
      previous?.width === width && previous.height === height ? previous : { width, height },
    );
  }, []);
  return [size, handleLayout];
}
