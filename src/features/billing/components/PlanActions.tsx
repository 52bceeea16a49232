import { type ReactNode, useState } from 'react';

import { Banner } from 'src/components/Banner';
import { Button } from 'src/components/Button';
import { Text } from 'src/components/Text';
import { showToast } from 'src/components/Toast';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { useServices } from 'src/hooks/useServices';
import { getErrorMessage } from 'src/services/apiError';
import { PURCHASE_UNAVAILABLE_MESSAGE } from 'src/services/billing';
import { playSuccessHaptic } from 'src/services/haptics';

import { selectEntitlement, updateEntitlement } from '../entitlementState';
import { hasUnlimitedShifts } from '../shiftAllowance';
import { useShiftAllowance } from '../useEntitlement';

const SUCCESS_MESSAGES = {
  startTrial: 'Your free trial has started.',
  purchase: 'Your annual plan is active.',
  restore: 'Your plan is up to date.',
};

type BillingAction = keyof typeof SUCCESS_MESSAGES;

/** The trial, purchase and restore buttons that apply to the account. */
export function PlanActions(): ReactNode {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const { status } = useShiftAllowance();
  const isTrialAvailable = useAppSelector(selectEntitlement)?.isTrialAvailable ?? true;
  const [runningAction, setRunningAction] = useState<BillingAction | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(action: BillingAction): Promise<void> {
    setRunningAction(action);
    setErrorMessage(null);
    try {
      const entitlement = await dispatch(updateEntitlement(() => billing[action]()));
      if (hasUnlimitedShifts(entitlement.status)) {
        playSuccessHaptic();
        showToast({ message: SUCCESS_MESSAGES[action] });
      } else {
        setErrorMessage('No active plan was found for this account.');
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setRunningAction(null);
    }
  }

  const getButtonProps = (action: BillingAction) => ({
    onPress: () => void runAction(action),
    isLoading: runningAction === action,
    isDisabled: runningAction !== null,
  });

  return (
    <>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      {isTrialAvailable && (
        <Button label="Start 7-day free trial" {...getButtonProps('startTrial')} />
      )}
      {status !== 'active' &&
        (billing.isPurchaseAvailable ? (
          <Button
            label="Get the annual plan"
            variant={isTrialAvailable ? 'secondary' : 'primary'}
            {...getButtonProps('purchase')}
          />
        ) : (
          <Text variant="caption" color="textMuted" align="center">
            {PURCHASE_UNAVAILABLE_MESSAGE}
          </Text>
        ))}
      <Button label="Restore my plan" variant="plain" isCompact {...getButtonProps('restore')} />
    </>
  );
}
