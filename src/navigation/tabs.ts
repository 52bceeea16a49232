import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Ship from 'lucide-react-native/icons/ship';
import type { ComponentType } from 'react';

import type { IconComponent } from 'src/components/Icon';
import { CommunityScreen } from 'src/screens/CommunityScreen';
import { DispatchScreen } from 'src/screens/DispatchScreen';
import { ShipsScreen } from 'src/screens/ShipsScreen';
import { SpinsScreen } from 'src/screens/SpinsScreen';
import { TimebookScreen } from 'src/screens/TimebookScreen';

import type { TabRoutes } from './routes';

interface TabDefinition {
  name: keyof TabRoutes;
  icon: IconComponent;
  component: ComponentType;
  /** What a guest sees instead. A tab without it is public. */
  guestPrompt?: { title: string; message: string };
}

export const TABS: TabDefinition[] = [
  {
    name: 'Dispatch',
    icon: ClipboardList,
    component: DispatchScreen,
    guestPrompt: {
      title: 'See the board, live',
      message: 'Sign in for the day and night boards, the pay on every job, and the tapes.',
    },
  },
  {
    name: 'Spins',
    icon: ListOrdered,
    component: SpinsScreen,
    guestPrompt: {
      title: 'Know your spin',
      message: 'Sign in and save your number once to see your spot for the week ahead.',
    },
  },
  { name: 'Ships', icon: Ship, component: ShipsScreen },
  {
    name: 'Timebook',
    icon: NotebookPen,
    component: TimebookScreen,
    guestPrompt: {
      title: 'Keep your own book',
      message: 'Sign in to log shifts and follow your pay and lineup hours, even with no signal.',
    },
  },
  {
    name: 'Community',
    icon: MessagesSquare,
    component: CommunityScreen,
    guestPrompt: {
      title: 'Talk with your class',
      message: 'Sign in for the discussion, announcements, working rules and contacts.',
    },
  },
];
