import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactNode, useEffect } from 'react';

import { EmptyState } from 'src/components/EmptyState';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { PlanActions } from 'src/features/billing/components/PlanActions';
import { PlanBenefits } from 'src/features/billing/components/PlanBenefits';
import { describePlan } from 'src/features/billing/planText';
import { hasUnlimitedShifts } from 'src/features/billing/shiftAllowance';
import { useEntitlementQuery, useShiftAllowance } from 'src/features/billing/useEntitlement';
import type { RootScreenProps } from 'src/navigation/routes';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactNode {
  const entitlement = useEntitlementQuery().currentData;
  const allowance = useShiftAllowance();
  const { title, detail } = describePlan(entitlement, allowance);
  const isUnlocked = hasUnlimitedShifts(allowance.status);
  const nextShiftForm = route.params?.nextShiftForm;

  useEffect(() => {
    if (!isUnlocked) return;
    if (nextShiftForm) navigation.replace('ShiftForm', nextShiftForm);
    else navigation.goBack();
  }, [isUnlocked, navigation, nextShiftForm]);

  return (
    <Screen title="Annual plan" isForm footer={<PlanActions />}>
      <ScrollContent>
        <EmptyState
          icon={NotebookPen}
          title={allowance.status === 'expired' ? title : 'Keep logging every shift'}
          message={
            entitlement?.isTrialAvailable === false
              ? `${detail}. New shifts need the annual plan.`
              : `${detail}. Try unlimited shifts free for 7 days.`
          }
        />
        <PlanBenefits />
      </ScrollContent>
    </Screen>
  );
}
