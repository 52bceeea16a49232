import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';

import { EmptyState } from 'src/components/EmptyState';
import type { IconComponent } from 'src/components/Icon';
import { ScrollContent } from 'src/components/ScrollContent';

export interface SignInPromptProps {
  icon?: IconComponent;
  title: string;
  /** What the feature gives. */
  message: string;
}

/** The guest state. Sign-in opens on top of the current screen and returns to it. */
export function SignInPrompt({ icon = LockKeyhole, title, message }: SignInPromptProps): ReactNode {
  const navigation = useNavigation();

  return (
    <ScrollContent>
      <EmptyState
        icon={icon}
        title={title}
        message={message}
        action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
      />
    </ScrollContent>
  );
}
