import {useEffect, useRef, useState} from 'react';
import {ScrollView} from 'react-native';
import {useStyles} from './styles';

// Leaves room for the label above a field, and for its hint or error under it.
const FIELD_MARGIN = 28;

function revealField(scrollView, field, viewportHeight) {
  field.measureLayout(scrollView.getInnerViewRef(), (x, y, width, height) => {
    const offset = Math.min(
      y - FIELD_MARGIN,
      y + height + FIELD_MARGIN - viewportHeight,
    );
    scrollView.scrollTo({y: Math.max(0, offset), animated: false});
  });
}

/**
 * The scrolling content of an overlay. A line under it shows that there is more,
 * and the focused field stays visible when the keyboard or a rotation resizes it.
 */
export const OverlayScrollView = scrollViewProps => {
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  const focusedFieldRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = viewportHeight > 0 && contentHeight > viewportHeight;

  useEffect(() => {
    if (isOverflowing) {
      scrollViewRef.current.flashScrollIndicators();
    }
  }, [isOverflowing]);

  const handleLayout = ({nativeEvent: {layout}}) => {
    if (focusedFieldRef.current && layout.height !== viewportHeight) {
      revealField(
        scrollViewRef.current,
        focusedFieldRef.current,
        layout.height,
      );
    }
    setViewportHeight(layout.height);
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="always"
      style={[styles.scrollView, isOverflowing && styles.overflowingScrollView]}
      onLayout={handleLayout}
      onContentSizeChange={(width, height) => setContentHeight(height)}
      onFocus={event => {
        focusedFieldRef.current = event.target;
      }}
      onBlur={() => {
        focusedFieldRef.current = null;
      }}
      {...scrollViewProps}
    />
  );
};
