import type { Plan, PlanOffer } from '@city-stories/contract';
import { useEffect, useState } from 'react';
import { useServices } from '@/services/context';
import { failureText } from '@/shared/api/failureText';
import { showAlert } from '@/shared/ui/alerts';
import { useTask } from '@/shared/useTask';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { entitlementGranted } from '../account/accountSlice';

export function usePaywall() {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  const [plans, setPlans] = useState<{ offers?: PlanOffer[]; error?: unknown }>({});
  const [attempt, setAttempt] = useState(0);
  const [plan, setPlan] = useState<Plan>('annual');

  useEffect(() => {
    billing.getPlans().then(
      (offers) => setPlans({ offers }),
      (error: unknown) => setPlans({ error }),
    );
  }, [billing, attempt, isOnline]);

  const purchase = useTask(() =>
    billing.purchase(plan).then(
      (entitlement) => dispatch(entitlementGranted(entitlement)),
      (error: unknown) => showAlert(failureText(error)),
    ),
  );

  function refetch() {
    setPlans({});
    setAttempt(attempt + 1);
  }

  return {
    offers: plans.offers,
    query: { error: plans.error, isFetching: false, refetch },
    plan,
    setPlan,
    purchase,
  };
}
