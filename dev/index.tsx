import { registerRootComponent } from 'expo';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { App } from 'src/App';
import type { ExtraScreen } from 'src/navigation/extraScreen';
import type { Services } from 'src/services/services';

import { DevToolsScreen } from './tools/DevToolsScreen';

const devToolsScreen: ExtraScreen = { label: 'Dev tools', icon: Wrench, component: DevToolsScreen };

// Imported dynamically, because some native libraries fail on import in a browser.
async function loadServices(): Promise<Services> {
  return Platform.OS === 'web'
    ? (await import('./preview/previewServices')).createPreviewServices()
    : (await import('./devPhoneServices')).createDevPhoneServices();
}

function DevApp(): ReactNode {
  const [services, setServices] = useState<Services>();
  useEffect(() => void loadServices().then(setServices), []);
  return services && <App services={services} extraScreen={devToolsScreen} />;
}

registerRootComponent(DevApp);
