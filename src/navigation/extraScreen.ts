import { type ComponentType, createContext } from 'react';

import type { IconComponent } from 'src/components/Icon';

/** A screen that the entry point adds to the app. The drawer lists it last. */
export interface ExtraScreen {
  label: string;
  icon: IconComponent;
  component: ComponentType;
}

export const ExtraScreenContext = createContext<ExtraScreen | undefined>(undefined);
