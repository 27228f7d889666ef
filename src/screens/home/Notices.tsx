import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { AppText, Hint } from '../../components/AppText';
import { Card, RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { useCore, useSelect } from '../../context/coreContext';
import { useShieldedApps } from '../../context/useShieldedApps';
import { t } from '../../i18n/translate';
import { dismissRaiseRefused } from '../../services/shield';
import { useStack } from '../routes';
import type { PlanProps } from '../withPlan';

export function Notices({ plan }: PlanProps): ReactElement {
  const core = useCore();
  const navigation = useStack();
  const denied = useSelect(state => state.permission === 'denied');
  const inexact = useSelect(state => !state.exactAlarms);
  const inactive = useSelect(state => state.service !== 'running');
  const raiseRefused = useSelect(state => state.raiseRefused);
  const anyShielded = useShieldedApps().length > 0;

  return (
    <>
      {denied && (
        <RowCard>
          <Row
            icon="bellOff"
            iconTone="danger"
            title={t('home.notificationsOff')}
            detail={t('home.notificationsOffHint')}
            onPress={core.reminders.openPermissionSettings}
          />
        </RowCard>
      )}
      {!denied && inexact && plan.remindersOn && (
        <RowCard>
          <Row
            icon="alarm"
            title={t('home.alarmsInexact')}
            detail={t('home.alarmsInexactHint')}
            onPress={core.reminders.openAlarmSettings}
          />
        </RowCard>
      )}
      {inactive && anyShielded && (
        <RowCard>
          <Row
            icon="shieldOff"
            iconTone="danger"
            title={t('shield.inactive')}
            detail={t('home.shieldInactiveHint')}
            onPress={() => navigation.navigate('ShieldedApps')}
          />
        </RowCard>
      )}
      {raiseRefused && (
        <Card>
          <AppText>{t('home.refused')}</AppText>
          <Hint>{t('home.refusedHint')}</Hint>
          <ActionButton
            kind="outlined"
            label={t('home.refusedAction')}
            onPress={core.watcher.openAppInfo}
          />
          <ActionButton
            kind="quiet"
            label={t('home.refusedDismiss')}
            onPress={() => dismissRaiseRefused(core)}
          />
        </Card>
      )}
    </>
  );
}
