import { createContext, use } from 'react';

import type { Profile, ReferenceData } from 'src/api/generated';
import type { PayTables } from 'src/features/pay/payTables';

export interface Account {
  profile: Profile;
  referenceData: ReferenceData;
  tables: PayTables;
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount must be called inside the AccountGate route');
  return account;
}
