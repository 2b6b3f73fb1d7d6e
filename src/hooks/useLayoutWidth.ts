import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

/** Returns a view's width and its `onLayout`. The first value is the window's width less `inset`. */
export function useLayoutWidth(inset: number) {
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth - inset);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen below the top of the stack may be laid out with no size.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }

  return [width, onLayout] as const;
}

/** The horizontal margins and padding around a card's content. */
export const CARD_INSET = 54;
