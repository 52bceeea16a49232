import type { LinkingOptions } from '@react-navigation/native';

import type { RootRoutes } from './routes';
import { stackScreens } from './stackScreens';

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ['tideflats://'],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: {
        screens: {
          Tabs: {
            screens: {
              Dispatch: 'dispatch',
              Spins: 'spins',
              Ships: 'ships',
              Timebook: 'timebook',
              Community: 'community',
            },
          },
        },
      },
      Extra: 'extra',
      ...Object.fromEntries(stackScreens.map(([name, { path, parse }]) => [name, { path, parse }])),
    },
  },
};
