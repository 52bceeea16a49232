import type { ReactNode } from 'react';

import { Pill } from 'src/components/Pill';
import { ProgressBar } from 'src/components/ProgressBar';
import { QueryBoundary, StaleBanner } from 'src/components/QueryBoundary';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Section } from 'src/components/SectionHeader';
import { Skeleton } from 'src/components/Skeleton';
import { SummaryCard } from 'src/components/SummaryCard';
import { Text } from 'src/components/Text';
import { PlanActions } from 'src/features/billing/components/PlanActions';
import { PlanBenefits } from 'src/features/billing/components/PlanBenefits';
import { describePlan } from 'src/features/billing/planText';
import { FREE_SHIFT_LIMIT, hasUnlimitedShifts } from 'src/features/billing/shiftAllowance';
import { useEntitlementQuery, useShiftAllowance } from 'src/features/billing/useEntitlement';
import { useIsNarrow } from 'src/hooks/useIsNarrow';

export function ManagePlanScreen(): ReactNode {
  const query = useEntitlementQuery();
  const allowance = useShiftAllowance();
  const { status, shiftCount } = allowance;
  const { title, detail } = describePlan(query.currentData, allowance);
  const isNarrow = useIsNarrow();

  return (
    <Screen title="Manage plan" footer={query.currentData && <PlanActions />}>
      <ScrollContent onRefresh={query.refetch}>
        <StaleBanner query={query} subject="Plan" />
        <QueryBoundary query={query} skeleton={<Skeleton hasSummary rowCount={3} />}>
          {() => (
            <>
              <SummaryCard
                label="Your plan"
                figure={isNarrow ? <Text variant="value">{title}</Text> : title}
                caption={detail}
                badge={hasUnlimitedShifts(status) && <Pill label="Active" tone="success" hasDot />}
              >
                {status === 'none' && (
                  <ProgressBar label="Free shifts used" fraction={shiftCount / FREE_SHIFT_LIMIT} />
                )}
              </SummaryCard>
              <Section title="With the annual plan">
                <PlanBenefits />
              </Section>
            </>
          )}
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}
