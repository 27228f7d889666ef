import type { ReactElement } from 'react';
import { Problem } from '../../components/AppText';
import { useTimeLabel } from '../../context/time';
import { t } from '../../i18n/translate';
import type { PlanProblem } from '../../plan/planForm';

export function PlanProblemText({
  problem,
}: {
  problem: PlanProblem;
}): ReactElement {
  const timeLabel = useTimeLabel();

  function message(): string {
    switch (problem.kind) {
      case 'notUnique':
        return t('plan.problem.notUnique', { count: problem.count });
      case 'tooClose':
        return t('plan.problem.tooClose', {
          first: timeLabel(problem.first),
          second: timeLabel(problem.second),
        });
      default:
        return t(`plan.problem.${problem.kind}`);
    }
  }

  return <Problem centered>{message()}</Problem>;
}
