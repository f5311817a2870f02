import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, useState, type RefObject } from 'react';
import {
  Keyboard,
  Platform,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import type { ThreadRow } from '@/lib/thread-rows';

/** A button's height: with more than this out of sight, so is an open card's Approve. */
const AWAY_DISTANCE = 56;

export interface ThreadScroll {
  list: RefObject<LegendListRef | null>;
  viewportHeight: number;
  isAway: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  jumpToEnd: () => void;
  /** Told once the last row's card or list is laid out: `y` points down it, and too tall or not. */
  present: (y: number, isTall: boolean) => void;
}

/** The thread follows its end, except that a card or list too tall for it is read from its top. */
export function useThreadScroll(rows: ThreadRow[]): ThreadScroll {
  const list = useRef<LegendListRef>(null);
  const presentedKey = useRef<string>(undefined);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [isAway, setIsAway] = useState(false);
  const last = rows.at(-1);

  const sentKey = last?.type === 'turn' ? last.key : undefined;
  // Not animated: rows measured on the way would stop a smooth scroll short.
  const jumpToEnd = (): void => void list.current?.scrollToEnd({ animated: false });
  useEffect(() => {
    if (sentKey) jumpToEnd();
  }, [sentKey]);

  function present(y: number, isTall: boolean): void {
    if (presentedKey.current === last?.key) return;
    presentedKey.current = last?.key;
    // A browser would only lose the caret, which is wanted for a correction.
    if (Platform.OS !== 'web') Keyboard.dismiss();
    if (!isTall) return;
    void list.current?.scrollToIndex({
      index: rows.length - 1,
      viewPosition: 0,
      viewOffset: -y,
      animated: false,
    });
  }

  return {
    list,
    viewportHeight,
    isAway,
    jumpToEnd,
    present,
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onScroll: ({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) =>
      setIsAway(contentSize.height - contentOffset.y - layoutMeasurement.height > AWAY_DISTANCE),
  };
}
