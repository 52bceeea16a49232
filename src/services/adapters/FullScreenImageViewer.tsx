import { StatusBar } from 'expo-status-bar';
import { createContext, type ReactNode, useContext } from 'react';
import ImageView from 'react-native-image-viewing';

import { colorsByScheme } from 'src/theme/tokens';

import type { ImageViewerProps } from '../photos';

// The library takes component types, which must keep their identity between renders.
const BarsContext = createContext<Partial<Pick<ImageViewerProps, 'header' | 'footer'>>>({});

function Header(): ReactNode {
  return useContext(BarsContext).header;
}

function Footer(): ReactNode {
  return useContext(BarsContext).footer;
}

export function FullScreenImageViewer({
  imageUrls,
  initialIndex,
  onIndexChange,
  onClose,
  header,
  footer,
}: ImageViewerProps): ReactNode {
  return (
    <BarsContext value={{ header, footer }}>
      <StatusBar style="light" />
      <ImageView
        visible
        images={imageUrls.map((uri) => ({ uri }))}
        imageIndex={initialIndex}
        backgroundColor={colorsByScheme.dark.background}
        onImageIndexChange={onIndexChange}
        onRequestClose={onClose}
        HeaderComponent={Header}
        FooterComponent={Footer}
      />
    </BarsContext>
  );
}
