import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText, Hint, Problem } from '../../components/AppText';
import { cardStyles, RowCard, Section } from '../../components/Card';
import { Stepper } from '../../components/Stepper';
import { Tappable } from '../../components/Tappable';
import { useTimeLabel } from '../../context/time';
import { minutesLabel } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { MAX_TIMES_PER_DAY } from '../../plan/plan';
import {
  filledSlots,
  withRow,
  withSuggestedTimes,
  withTimesPerDay,
  type PlanForm,
} from '../../plan/planForm';
import { dayLength, overruns } from '../../plan/schedule';
import { suggestTime } from '../../plan/suggestTimes';
import { readMinutes, readTimesPerDay } from '../../plan/typedNumbers';
import { size, space } from '../../theme/tokens';
import { OwnLengthRow } from './OwnLengthRow';
import { TimeDialog } from './TimeDialog';

interface Props {
  form: PlanForm;
  onChange(form: PlanForm): void;
}

export function TimesSection({ form, onChange }: Props): ReactElement {
  const timeLabel = useTimeLabel();
  const [picking, setPicking] = useState<number | null>(null);
  const count = readTimesPerDay(form.timesPerDay);
  const minutes = readMinutes(form.minutes);
  const slots = filledSlots(form);

  return (
    <Section title={t('plan.timesPerDay')}>
      <RowCard>
        <View style={cardStyles.padded}>
          <Stepper
            testID="times-per-day"
            labels={{
              field: t('plan.timesPerDay'),
              less: t('plan.fewer'),
              more: t('plan.more'),
            }}
            caption={t('plan.timesUnit', { count: count ?? 0 })}
            text={form.timesPerDay}
            value={count}
            least={1}
            most={MAX_TIMES_PER_DAY}
            onChange={text => onChange(withTimesPerDay(form, text))}
          />
          {count === null && (
            <Problem centered>{t('plan.timesInvalid')}</Problem>
          )}
        </View>
        {form.rows.map((row, index) => {
          const number = index + 1;
          const time = row.time ? timeLabel(row.time) : t('plan.chooseTime');
          return (
            <OwnLengthRow
              key={number}
              testID={`slot-duration-${number}`}
              labelOf={length => t('plan.slotLength', { number, length })}
              text={row.minutes}
              planText={form.minutes}
              onChange={text =>
                onChange(withRow(form, index, { minutes: text }))
              }
            >
              <Tappable
                label={t('plan.slotTime', { number, time })}
                onPress={() => setPicking(index)}
                style={styles.time}
              >
                <AppText tone={row.time ? 'text' : 'accent'} numeric>
                  {time}
                </AppText>
              </Tappable>
            </OwnLengthRow>
          );
        })}
      </RowCard>
      {slots.length < form.rows.length && (
        <ActionButton
          kind="outlined"
          label={t('plan.suggest')}
          onPress={() => onChange(withSuggestedTimes(form))}
        />
      )}
      {minutes !== null && (
        <View>
          <Hint>
            {t('plan.dayTotal', {
              length: minutesLabel(dayLength({ minutes, slots })),
            })}
          </Hint>
          {overruns({ minutes, slots }).map(({ slot, next }, index) => (
            <Hint key={index} tone="text">
              {t('plan.overrun', {
                time: timeLabel(slot.time),
                next: timeLabel(next.time),
              })}
            </Hint>
          ))}
        </View>
      )}
      {picking !== null && (
        <TimeDialog
          initial={
            form.rows[picking]?.time ?? suggestTime(slots.map(s => s.time))
          }
          onDismiss={() => setPicking(null)}
          onConfirm={time => {
            onChange(withRow(form, picking, { time }));
            setPicking(null);
          }}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  time: { minHeight: size.button, paddingLeft: space.lg },
});
