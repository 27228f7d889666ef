import type { ReactElement } from 'react';
import { RowCard, Section } from '../components/Card';
import { Choices } from '../components/Choices';
import { TitleHeader } from '../components/Header';
import { Row, SwitchRow } from '../components/Row';
import { Screen } from '../components/Screen';
import { useCore, useSelect } from '../context/coreContext';
import { t } from '../i18n/translate';
import { END_SIGNALS } from '../prayer/prayer';
import { setEndSignal } from '../services/preferences';
import { setRemindersOn } from '../services/reminders';
import { useStack } from './routes';
import { withPlan, type PlanProps } from './withPlan';

export const SettingsScreen = withPlan(function Settings({
  plan,
}: PlanProps): ReactElement {
  const core = useCore();
  const navigation = useStack();
  const permission = useSelect(state => state.permission);
  const endSignal = useSelect(state => state.preferences.endSignal);
  const shieldRuns = useSelect(state => state.service === 'running');

  return (
    <Screen inTabs header={<TitleHeader title={t('tabs.Settings')} />}>
      <RowCard>
        <Row
          icon="plan"
          title={t('settings.plan')}
          detail={t('settings.planSummary', {
            type: t(`prayerType.${plan.prayerType}`),
            count: plan.slots.length,
            strictness: t(`strictness.${plan.strictness}`),
          })}
          onPress={() => navigation.navigate('Plan')}
        />
        <Row
          icon={shieldRuns ? 'shield' : 'shieldOff'}
          title={t('shield.title')}
          detail={t(shieldRuns ? 'settings.shieldOn' : 'settings.shieldOff')}
          onPress={() => navigation.navigate('ShieldedApps')}
        />
      </RowCard>
      <RowCard>
        <SwitchRow
          title={t('settings.reminders')}
          on={plan.remindersOn}
          onChange={on => setRemindersOn(core, on)}
        />
        <Row
          title={t('settings.notifications')}
          detail={t(`settings.permission.${permission}`)}
          onPress={core.reminders.openPermissionSettings}
        />
      </RowCard>
      <Choices
        title={t('settings.endSignal')}
        options={END_SIGNALS}
        value={endSignal}
        nameOf={signal => t(`endSignal.${signal}`)}
        onChange={signal => setEndSignal(core, signal)}
      />
      <Section title={t('settings.data')}>
        <RowCard>
          <Row
            icon="lock"
            title={t('settings.about')}
            onPress={() => navigation.navigate('About')}
          />
          <Row
            icon="trash"
            iconTone="danger"
            tone="danger"
            title={t('settings.erase')}
            onPress={() => navigation.navigate('Erase')}
          />
        </RowCard>
      </Section>
    </Screen>
  );
});
