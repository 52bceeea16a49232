import { Image } from 'expo-image';
import { type ReactNode, useRef } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ImageViewerProps } from 'src/services/photos';
import { colorsByScheme } from 'src/theme/tokens';

/** Stands in for the phone's viewer, which does not load in a browser. It has no pinch zoom. */
export function PagedImageViewer({
  imageUrls,
  initialIndex,
  onIndexChange,
  onClose,
  header,
  footer,
}: ImageViewerProps): ReactNode {
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);

  return (
    <Modal onRequestClose={onClose}>
      <View style={styles.viewer}>
        {header}
        <ScrollView
          ref={scrollRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onContentSizeChange={() =>
            scrollRef.current?.scrollTo({ x: initialIndex * width, animated: false })
          }
          onScroll={({ nativeEvent }) =>
            onIndexChange(Math.round(nativeEvent.contentOffset.x / width))
          }
        >
          {imageUrls.map((url) => (
            <Image key={url} source={url} contentFit="contain" style={{ width, height: '100%' }} />
          ))}
        </ScrollView>
        {footer}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colorsByScheme.dark.background },
});
