import type { PlanChoices } from '../plan/plan';
import { todayOf, type Core } from './core';
import { syncReminders } from './reminders';
import { write } from './storageAccess';

export function savePlan(core: Core, choices: PlanChoices): boolean {
  const outgoing = core.store.getState().plan;
  const today = todayOf(core);
  const target = choices.slots.length;
  const saved = write(core, ({ plan, days }) => {
    // A clock from before the plan is wrong, and the "later" days are history.
    const clockIsBehind = outgoing !== null && today < outgoing.createdOn;
    if (outgoing) {
      const last = clockIsBehind ? (days.lastDate() ?? today) : today;
      days.fill(outgoing.createdOn, last, outgoing.slots.length);
    }
    days.fill(today, today, target);
    days.retargetToday(today, target);
    if (!clockIsBehind) {
      days.retargetAfter(today, target);
    }
    plan.save(choices, today, core.clock.now());
    return { plan: plan.get() };
  });
  if (saved) {
    void syncReminders(core, true);
  }
  return saved;
}
