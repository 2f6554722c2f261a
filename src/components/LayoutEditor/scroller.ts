import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

// A finger that drags sideways drifts up or down by this much.
const DRIFT = 20;
const EDGE = 24;
const STEP = 10;

/** Knows which part of the grid is in view, and scrolls toward a tile that is dragged out of it. */
export class Scroller {
  offset = 0;
  private view: ScrollView | null = null;
  private viewHeight = 0;
  private gridTop = 0;

  readonly viewProps = {
    ref: (view: ScrollView | null) => void (this.view = view),
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => (this.viewHeight = nativeEvent.layout.height),
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      (this.offset = nativeEvent.contentOffset.y),
    scrollEventThrottle: 16,
  };

  readonly onGridLayout = ({ nativeEvent }: LayoutChangeEvent) => (this.gridTop = nativeEvent.layout.y);

  /** One step, and only the way that the finger has gone: a tile may be lifted at the very edge. */
  reveal(top: number, bottom: number, travel: number): void {
    const direction = Math.abs(travel) > DRIFT ? Math.sign(travel) : 0;
    const seenFrom = this.offset - this.gridTop;
    const isOut = direction < 0 ? top < seenFrom + EDGE : bottom > seenFrom + this.viewHeight - EDGE;
    if (isOut && direction)
      this.view?.scrollTo({ y: Math.max(0, this.offset + direction * STEP), animated: false });
  }
}
