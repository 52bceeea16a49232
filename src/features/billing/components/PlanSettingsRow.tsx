import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';

import { ListRow } from 'src/components/ListRow';
import { IconTile } from 'src/components/Tile';
import { useAppSelector } from 'src/hooks/redux';
import { joinDetails } from 'src/utils/text';

import { selectEntitlement } from '../entitlementState';
import { describePlan } from '../planText';
import { useShiftAllowance } from '../useEntitlement';

export function PlanSettingsRow(): ReactNode {
  const navigation = useNavigation();
  const { title, detail } = describePlan(useAppSelector(selectEntitlement), useShiftAllowance());

  return (
    <ListRow
      leading={<IconTile icon={BadgeCheck} />}
      title="Manage plan"
      subtitle={joinDetails(title, detail)}
      onPress={() => navigation.navigate('ManagePlan')}
    />
  );
}
