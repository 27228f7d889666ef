import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { AppText, Hint } from '../../components/AppText';
import { BackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useCore, useSelect } from '../../context/coreContext';
import { useWaitingApp } from '../../context/useShieldedApps';
import { t } from '../../i18n/translate';
import type { Plan } from '../../plan/plan';
import type { Prayer } from '../../prayer/prayer';
import { mayFinish } from '../../prayer/timer';
import { sayAmen } from '../../services/prayer';
import { passOnce } from '../../services/shield';
import { mayDismiss, opensApp } from '../../shield/shieldRules';
import { useStack } from '../routes';
import { RunningControls, StayLonger } from './Controls';
import { Countdown } from './Countdown';
import { LeaveGuard } from './LeaveGuard';

interface Props {
  plan: Plan;
  prayer: Prayer;
}

export function PrayingView({ plan, prayer }: Props): ReactElement {
  const core = useCore();
  const navigation = useStack();
  const timeUp = useSelect(state => state.timeUp);
  const showBellLimit = useSelect(state => state.showBellLimit);
  const waiting = useWaitingApp();
  const mayPass =
    waiting &&
    waiting.packageName !== prayer.shieldedPackage &&
    mayDismiss(plan.strictness);

  return (
    <Screen
      centered
      header={
        <BackHeader>
          <IconButton
            icon="plan"
            tone="muted"
            label={t('settings.plan')}
            onPress={() => navigation.navigate('Plan')}
          />
        </BackHeader>
      }
      footer={
        <>
          <ActionButton
            label={t('timer.amen')}
            disabled={!mayFinish(prayer, core.clock.now())}
            onPress={() => sayAmen(core)}
          />
          {mayPass && (
            <ActionButton
              kind="quiet"
              label={t('shield.notNow')}
              onPress={() => passOnce(core)}
            />
          )}
        </>
      }
    >
      <AppText variant="title" centered>
        {t(`prayerType.${prayer.prayerType}`)}
      </AppText>
      {/* Above the ring, where a small screen shows them without scrolling. */}
      {waiting && (
        <Hint centered>
          {t(
            opensApp(prayer, plan, waiting.packageName)
              ? 'timer.opens'
              : 'timer.doesNotOpen',
            { app: waiting.label },
          )}
        </Hint>
      )}
      {showBellLimit && <Hint centered>{t('timer.bellLimit')}</Hint>}
      <Countdown prayer={prayer} />
      {timeUp ? (
        <StayLonger prayer={prayer} />
      ) : (
        <RunningControls prayer={prayer} />
      )}
      <LeaveGuard />
    </Screen>
  );
}
