import type { PathConfig } from '@react-navigation/native';
import type { ComponentType } from 'react';

import type { SignInPromptProps } from 'src/features/auth/components/SignInPrompt';

import type { RootRoutes, RootScreenProps } from './routes';

/** What a guest sees in place of a screen, under the header title `screenTitle`. */
export interface GuestPrompt extends SignInPromptProps {
  screenTitle: string;
}

export interface ScreenDefinition<Name extends keyof RootRoutes> {
  component: ComponentType<RootScreenProps<Name>>;
  /** The deep link, after `tideflats://`. */
  path: string;
  /** Converts link parameters that are not strings. */
  parse?: PathConfig<RootRoutes>['parse'];
  guestAccess: 'allowed' | GuestPrompt;
  /** Forms slide up from the bottom. */
  isForm?: boolean;
  /** Limits the back swipe to the screen's edge. From iOS 26 it otherwise starts anywhere. */
  hasHorizontalDrag?: boolean;
}

export type ScreenGroup<Routes> = {
  [Name in keyof Routes & keyof RootRoutes]: ScreenDefinition<Name>;
};
