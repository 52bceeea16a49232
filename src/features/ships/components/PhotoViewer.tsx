import { useIsFocused } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ShipPhoto, useDeleteShipPhotoMutation } from 'src/api/generated';
import { Button } from 'src/components/Button';
import { IconButton } from 'src/components/IconButton';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { showErrorToast, showToast } from 'src/components/Toast';
import { useContentActions } from 'src/features/moderation/useContentActions';
import { useServices } from 'src/hooks/useServices';
import { ThemeContext, themes } from 'src/theme/theme';
import { colorsByScheme, spacing } from 'src/theme/tokens';
import { formatDateWithYear } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';
import { joinDetails } from 'src/utils/text';

interface PhotoViewerProps {
  photos: ShipPhoto[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ initialIndex, onClose, ...props }: PhotoViewerProps): ReactNode {
  const { ImageViewer, httpClient } = useServices();
  const insets = useSafeAreaInsets();
  const showContentActions = useContentActions();
  const [deletePhoto, { isLoading: isDeleting }] = useDeleteShipPhotoMutation();
  // A refresh must not put another photo under the Delete and Report buttons.
  const [photos] = useState(props.photos);
  const [index, setIndex] = useState(initialIndex);
  // The question is inline because iOS shows one modal at a time.
  const [photoToDelete, setPhotoToDelete] = useState<ShipPhoto | null>(null);
  const photo = photos[index];
  // A modal would stay over a screen that a 401 or a tapped notification opens.
  const isFocused = useIsFocused();
  if (!photo || !isFocused) return null;

  async function confirmDeletion(photoId: string): Promise<void> {
    const { error } = await deletePhoto({ photoId });
    onClose();
    if (error) showErrorToast(error);
    else showToast({ message: 'Photo deleted' });
  }

  function reportPhoto(contentId: string): void {
    onClose();
    showContentActions({ contentType: 'photo', contentId });
  }

  const header = (
    <Row justify="space-between" style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
      <IconButton icon={X} label="Close" size={24} onPress={onClose} />
      <Text role="heading" variant="row" isTabular>
        {index + 1} of {photos.length}
      </Text>
      {photo.isOwn ? (
        <IconButton icon={Trash2} label="Delete photo" onPress={() => setPhotoToDelete(photo)} />
      ) : (
        <IconButton icon={Flag} label="Report photo" onPress={() => reportPhoto(photo.id)} />
      )}
    </Row>
  );

  const footer = (
    <Column gap="sm" style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
      {photoToDelete === photo ? (
        <>
          <Text variant="row" align="center" aria-live="polite">
            Delete this photo for everyone?
          </Text>
          <Button
            variant="danger"
            label="Delete"
            isLoading={isDeleting}
            onPress={() => void confirmDeletion(photo.id)}
          />
          <Button variant="outline" label="Keep" onPress={() => setPhotoToDelete(null)} />
        </>
      ) : (
        <Text align="center">
          {joinDetails(
            photo.isOwn ? 'Added by you' : 'Added by a member',
            formatDateWithYear(getPortDate(photo.createdAt)),
          )}
          {photo.isHidden && '\nUnder review. Only you can see it.'}
        </Text>
      )}
    </Column>
  );

  return (
    <ThemeContext value={themes.dark}>
      <ImageViewer
        imageUrls={photos.map(({ url }) => httpClient.baseUrl + url)}
        initialIndex={initialIndex}
        onIndexChange={setIndex}
        onClose={onClose}
        header={header}
        footer={footer}
      />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  bar: { padding: spacing.sm, backgroundColor: colorsByScheme.dark.background },
  footer: { padding: spacing.lg, backgroundColor: colorsByScheme.dark.background },
});
