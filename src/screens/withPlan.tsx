import type { ComponentType, ReactElement } from 'react';
import { useSelect } from '../context/coreContext';
import type { Plan } from '../plan/plan';

export interface PlanProps {
  plan: Plan;
}

/** For screens that exist only once there is a plan. */
export function withPlan(Content: ComponentType<PlanProps>): ComponentType {
  return function WithPlan(): ReactElement | null {
    const plan = useSelect(state => state.plan);
    return plan && <Content plan={plan} />;
  };
}
