import { useCallback, useLayoutEffect, useRef, useState } from 'react';

/**
 * Measures a view. Returns `[size, onLayout, ref]`, where `size` is `{width, height}` in whole
 * points, or null before the first layout. Where the content waits for the size, attach `ref` as
 * well: the size is then known before the first frame, which would otherwise be blank.
 */
export function useLayoutSize() {
  const ref = useRef(null);
  const [size, setSize] = useState(null);

  const updateSize = useCallback((width, height) => {
    // A screen that is covered by another can report zero; it keeps its last size.
    if (width === 0) return;
    setSize((previous) =>
      previous?.width === width && previous.height === height ? previous : { width, height },
    );
  }, []);

  useLayoutEffect(() => {
    if (ref.current) updateSize(ref.current.offsetWidth, ref.current.offsetHeight);
  }, [updateSize]);

  const handleLayout = useCallback(
    ({ nativeEvent: { layout } }) =>
      updateSize(Math.round(layout.width), Math.round(layout.height)),
    [updateSize],
  );
  return [size, handleLayout, ref];
}
