import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';

import { api } from 'src/api/generated';
import { Banner } from 'src/components/Banner';
import { Card } from 'src/components/Card';
import { Pill } from 'src/components/Pill';
import { Section } from 'src/components/SectionHeader';
import { SkeletonBlock } from 'src/components/Skeleton';
import { Text } from 'src/components/Text';
import { Touchable } from 'src/components/Touchable';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import { useServices } from 'src/hooks/useServices';
import { createStylesHook } from 'src/theme/theme';
import { formatCount, joinDetails } from 'src/utils/text';

import { AddPhoto } from './AddPhoto';
import { PhotoViewer } from './PhotoViewer';

const THUMBNAIL_HEIGHT = 112;

export function PhotoGallery({ vesselId }: { vesselId: string }): ReactNode {
  const styles = useStyles();
  const { httpClient } = useServices();
  const query = useCachedQuery(api.endpoints.listShipPhotos, { vesselId });
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const photos = query.currentData;

  return (
    <Section title="Photos" detail={photos?.length ? formatCount(photos.length, 'photo') : ''}>
      {photos === undefined &&
        (query.error ? (
          <Banner
            message="The photos did not load."
            action={{ label: 'Retry', onPress: query.refetch }}
          />
        ) : (
          <SkeletonBlock height={THUMBNAIL_HEIGHT} />
        ))}
      {photos?.length === 0 && (
        <Card>
          <Text color="textMuted">
            No photos yet. A shot of the deck or the lashing gear helps the next gang.
          </Text>
        </Card>
      )}
      {photos && photos.length > 0 && (
        <FlatList
          horizontal
          data={photos}
          // Only the thumbnails near the screen are downloaded.
          initialNumToRender={3}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
          renderItem={({ item: { id, thumbnailUrl, isHidden }, index }) => (
            <Touchable
              aria-label={joinDetails(
                `Photo ${index + 1} of ${photos.length}`,
                isHidden && 'Under review',
              )}
              onPress={() => setOpenIndex(index)}
            >
              <Image
                // The signed address changes daily; the picture does not.
                source={{ uri: httpClient.baseUrl + thumbnailUrl, cacheKey: `thumbnail:${id}` }}
                accessibilityLabel=""
                transition={150}
                style={styles.thumbnail}
              />
              {isHidden && (
                <View style={styles.badge}>
                  <Pill label="Under review" tone="warning" />
                </View>
              )}
            </Touchable>
          )}
        />
      )}
      <AddPhoto vesselId={vesselId} />
      {photos && openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </Section>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  strip: { marginHorizontal: -spacing.gutter },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  thumbnail: {
    width: 150,
    height: THUMBNAIL_HEIGHT,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceRaised,
  },
  badge: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
}));
