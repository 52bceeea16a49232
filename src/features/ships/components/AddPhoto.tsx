import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from 'src/components/Banner';
import { Button } from 'src/components/Button';
import { Card } from 'src/components/Card';
import { ProgressBar } from 'src/components/ProgressBar';
import { ShortcutRow } from 'src/components/ShortcutRow';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { selectHasValidSession } from 'src/features/auth/authSlice';
import { useAppSelector } from 'src/hooks/redux';
import { useServices } from 'src/hooks/useServices';
import { getErrorMessage } from 'src/services/apiError';
import { radius } from 'src/theme/tokens';

import { usePhotoUpload } from '../usePhotoUpload';

export function AddPhoto({ vesselId }: { vesselId: string }): ReactNode {
  const navigation = useNavigation();
  const { photoPicker } = useServices();
  const isSignedIn = useAppSelector(selectHasValidSession);
  const { state, pickAndUpload, uploadPhoto, resetUpload } = usePhotoUpload(vesselId);
  // The choice is inline because iOS cannot present its picker while a sheet is closing.
  const [isChoosing, setIsChoosing] = useState(false);

  if (state.status === 'uploading' || state.status === 'failed') {
    return (
      <Card>
        <Row gap="md">
          <Image source={state.photo.uri} accessibilityLabel="" style={styles.preview} />
          {state.status === 'uploading' ? (
            <Column fill gap="sm">
              <Text variant="bodyStrong">
                {state.fraction > 0 ? 'Sending photo' : 'Preparing photo'}
              </Text>
              <ProgressBar label="Sending photo" fraction={state.fraction} />
            </Column>
          ) : (
            <Column fill aria-live="polite">
              <Text variant="bodyStrong" color="danger">
                Photo not sent
              </Text>
              <Text variant="caption" color="textMuted">
                {getErrorMessage(state.error)}
              </Text>
            </Column>
          )}
        </Row>
        {state.status === 'failed' && (
          <ShortcutRow
            shortcuts={[
              { label: 'Try again', onPress: () => void uploadPhoto(state.photo) },
              { label: 'Discard', onPress: resetUpload },
            ]}
          />
        )}
      </Card>
    );
  }

  if (!isChoosing) {
    return (
      <Button
        variant="secondary"
        isCompact
        icon={Camera}
        label="Add photo"
        onPress={() => setIsChoosing(true)}
      />
    );
  }

  if (!isSignedIn) {
    return (
      <Banner
        tone="accent"
        icon={Camera}
        message="Sign in to add your photos of this ship."
        action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }

  return (
    <Column gap="sm">
      {state.status === 'denied' && (
        <Banner
          icon={CameraOff}
          message={`Allow Tideflats to use your ${state.source}.`}
          action={{ label: 'Open settings', onPress: photoPicker.openSettings }}
        />
      )}
      <ShortcutRow
        shortcuts={[
          { label: 'Take photo', icon: Camera, onPress: () => void pickAndUpload('camera') },
          { label: 'From library', icon: Images, onPress: () => void pickAndUpload('library') },
        ]}
      />
      <Text variant="caption" color="textMuted" align="center">
        Anyone can see ship photos. Your name and the photo’s location are left off.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { width: 52, height: 52, borderRadius: radius.control },
});
