import {useCallback, useRef, useState} from 'react';

const END_TOLERANCE = 24;
const SCROLL_EVENT_INTERVAL_MS = 16;

// FlashList's own scrollToEnd runs from a timer, which can override the user's
// scroll, and throws if the list has unmounted.
function scrollToEnd(list) {
  list?.getScrollResponder()?.scrollToEnd({animated: false});
}

/** Keeps a ScrollView or list at its end as it grows, from `followEnd` until the user scrolls up. */
export function useFollowEnd() {
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);
  const widthRef = useRef(null);
  // The content can resize between a scroll event and the next render, so handlers read the ref.
  const isFollowingRef = useRef(true);
  const [isFollowing, setIsFollowing] = useState(true);

  const updateFollowing = useCallback(value => {
    isFollowingRef.current = value;
    setIsFollowing(value);
  }, []);

  const followEnd = useCallback(() => {
    updateFollowing(true);
    scrollToEnd(scrollViewRef.current);
  }, [updateFollowing]);

  // New content also moves the end away, so only upward movement stops following.
  // A change of width rewraps the content, which moves it without the user.
  const handleScroll = ({nativeEvent}) => {
    const {contentOffset, contentSize, layoutMeasurement} = nativeEvent;
    const distanceToEnd =
      contentSize.height - layoutMeasurement.height - contentOffset.y;
    const isRewrapped =
      widthRef.current !== null && widthRef.current !== layoutMeasurement.width;
    if (distanceToEnd <= END_TOLERANCE) {
      updateFollowing(true);
    } else if (contentOffset.y < offsetRef.current && !isRewrapped) {
      updateFollowing(false);
    }
    offsetRef.current = contentOffset.y;
    widthRef.current = layoutMeasurement.width;
  };
  const handleResize = () => {
    if (isFollowingRef.current) {
      scrollToEnd(scrollViewRef.current);
    }
  };

  return {
    isFollowing,
    followEnd,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onScroll: handleScroll,
      onLayout: handleResize,
      onContentSizeChange: handleResize,
    },
  };
}
