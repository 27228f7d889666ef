import { localDateAt } from '../../calendar/dates';
import { useCore } from '../../context/coreContext';
import { dateLabel } from '../../i18n/format';
import { t } from '../../i18n/translate';
import type { Entry } from '../../journal/entry';

/** An entry's date and prayer type. */
export function useEntryCaption(): (entry: Entry) => string {
  const { clock } = useCore();
  return ({ localDate, createdAt, prayerType }) => {
    const date = localDate ?? localDateAt(createdAt, clock.zone);
    const type = prayerType ? ` · ${t(`prayerType.${prayerType}`)}` : '';
    return dateLabel(date, 'full') + type;
  };
}
