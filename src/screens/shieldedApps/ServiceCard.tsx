import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Hint } from '../../components/AppText';
import { cardStyles, RowCard } from '../../components/Card';
import { Question } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { useCore, useSelect } from '../../context/coreContext';
import { minutesLabel } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { shieldLength } from '../../plan/schedule';
import { UNLOCK_MINUTES } from '../../shield/shieldRules';
import type { PlanProps } from '../withPlan';

export function ServiceCard({ plan }: PlanProps): ReactElement {
  const { watcher } = useCore();
  const service = useSelect(state => state.service);
  const [asking, setAsking] = useState(false);

  if (service === 'running') {
    return (
      <RowCard>
        <Row
          icon="shield"
          title={t('shield.active')}
          detail={t('shield.summary', {
            strictness: t(`strictness.${plan.strictness}`),
            length: minutesLabel(shieldLength(plan)),
            window: UNLOCK_MINUTES[plan.strictness],
          })}
        />
        <Row title={t('shield.openSettings')} onPress={watcher.openSettings} />
      </RowCard>
    );
  }
  return (
    <>
      <RowCard>
        <Row icon="shieldOff" iconTone="danger" title={t('shield.inactive')} />
        <View style={cardStyles.padded}>
          <Hint>{t(`shield.${service}`)}</Hint>
          <ActionButton
            label={t('shield.openSettings')}
            onPress={() => setAsking(true)}
          />
          {service === 'off' && (
            <ActionButton
              kind="quiet"
              label={t('shield.openAppInfo')}
              onPress={watcher.openAppInfo}
            />
          )}
        </View>
      </RowCard>
      {asking && (
        <Question
          harmless
          title={t('shield.consentTitle')}
          body={t('shield.consent')}
          confirm={t('shield.agree')}
          cancel={t('shield.decline')}
          onConfirm={() => {
            setAsking(false);
            watcher.openSettings();
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
