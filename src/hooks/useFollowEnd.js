import {useCallback, useRef, useState} from 'react';

const END_TOLERANCE = 24;
const SCROLL_EVENT_INTERVAL_MS = 16;

/** Keeps a ScrollView at its end as it grows, from `followEnd` until the user scrolls up. */
export function useFollowEnd() {
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);
  const [isFollowing, setIsFollowing] = useState(true);

  const followEnd = useCallback(() => {
    setIsFollowing(true);
    scrollViewRef.current?.scrollToEnd({animated: false});
  }, []);

  // New content also moves the end away, so only upward movement stops following.
  const handleScroll = ({nativeEvent}) => {
    const {contentOffset, contentSize, layoutMeasurement} = nativeEvent;
    const distanceToEnd =
      contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToEnd <= END_TOLERANCE) {
      setIsFollowing(true);
    } else if (contentOffset.y < offsetRef.current) {
      setIsFollowing(false);
    }
    offsetRef.current = contentOffset.y;
  };
  const handleResize = () => {
    if (isFollowing) {
      scrollViewRef.current?.scrollToEnd({animated: false});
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
