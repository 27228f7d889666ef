import type { ReactElement } from 'react';
import { MINUTE_MS } from '../calendar/clock';
import { localDateAt } from '../calendar/dates';
import { AppText } from '../components/AppText';
import { TitleHeader } from '../components/Header';
import { Screen } from '../components/Screen';
import { useCore } from '../context/coreContext';
import { useNow } from '../context/time';
import { dateLabel } from '../i18n/format';
import { upcomingSlot } from '../plan/schedule';
import { NextPrayerCard } from './home/NextPrayerCard';
import { Notices } from './home/Notices';
import { ProgressCards } from './home/ProgressCards';
import { ShieldSummary } from './home/ShieldSummary';
import { SlotList } from './home/SlotList';
import { withPlan, type PlanProps } from './withPlan';

export const HomeScreen = withPlan(function Home({
  plan,
}: PlanProps): ReactElement {
  const { zone } = useCore().clock;
  const now = useNow(MINUTE_MS);
  const today = localDateAt(now, zone);
  const upcoming = upcomingSlot(plan, now, zone);
  return (
    <Screen
      inTabs
      header={
        <TitleHeader title={dateLabel(today, 'weekday')}>
          <AppText variant="small" tone="muted">
            {dateLabel(today, 'dayMonth')}
          </AppText>
        </TitleHeader>
      }
    >
      <NextPrayerCard plan={plan} upcoming={upcoming} now={now} />
      <ProgressCards plan={plan} today={today} />
      <Notices plan={plan} />
      <SlotList plan={plan} next={upcoming.slot} />
      <ShieldSummary />
    </Screen>
  );
});
