import {useEffect, useRef, useState} from 'react';

const END_TOLERANCE = 24;

/**
 * Keeps a FlashList at its end while output arrives, until the user scrolls up.
 * It follows again when `commandId` changes, or after `resumeFollowing()`.
 */
export function useFollowOutput(commandId) {
  const listRef = useRef(null);
  const lastScrollRef = useRef({offset: 0, contentHeight: 0});
  const [pausedCommandId, setPausedCommandId] = useState(null);
  const isFollowing = pausedCommandId !== commandId;

  const followEnd = () => {
    if (isFollowing) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({animated: false});
    }
  };
  useEffect(followEnd);

  const handleScroll = ({nativeEvent}) => {
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    const distance =
      contentHeight - offset - nativeEvent.layoutMeasurement.height;
    const lastScroll = lastScrollRef.current;
    lastScrollRef.current = {offset, contentHeight};
    // Content that shrinks, as rows are measured, also lowers the offset.
    const isScrollingUp =
      offset < lastScroll.offset && contentHeight >= lastScroll.contentHeight;
    if (distance <= END_TOLERANCE) {
      setPausedCommandId(null);
    } else if (isScrollingUp) {
      setPausedCommandId(commandId);
    }
  };

  return {
    isFollowing,
    resumeFollowing: () => setPausedCommandId(null),
    listProps: {
      ref: listRef,
      onScroll: handleScroll,
      onContentSizeChange: followEnd,
      onLayout: followEnd,
      maintainVisibleContentPosition: {disabled: isFollowing},
    },
  };
}
