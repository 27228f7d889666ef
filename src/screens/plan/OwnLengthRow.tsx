import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LengthControl } from '../../components/LengthControl';
import { Tappable } from '../../components/Tappable';
import { minutesLabel } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { readMinutes } from '../../plan/typedNumbers';
import { size, space } from '../../theme/tokens';

interface Props {
  testID: string;
  labelOf(length: string): string;
  /** Null follows the plan. */
  text: string | null;
  planText: string;
  onChange(text: string | null): void;
  /** What the length belongs to. */
  children: ReactNode;
  inset?: boolean;
}

/** A row with an optional length of its own, which unfolds to be changed. */
export function OwnLengthRow(props: Props): ReactElement {
  const { text, planText, onChange } = props;
  const [unfolded, setUnfolded] = useState(false);
  const minutes = readMinutes(text ?? planText);
  const length = minutes === null ? '—' : minutesLabel(minutes);
  const open = unfolded || (text !== null && minutes === null);

  return (
    <View>
      <View style={styles.row}>
        <View style={[styles.subject, props.inset && styles.inset]}>
          {props.children}
        </View>
        <Tappable
          label={props.labelOf(length)}
          aria-expanded={open}
          onPress={() => setUnfolded(!open)}
          style={styles.length}
        >
          <AppText
            variant="small"
            tone={text === null ? 'muted' : 'accent'}
            numeric
          >
            {length}
          </AppText>
          <View style={open ? styles.up : styles.down}>
            <Icon name="next" tone="muted" size={space.lg} />
          </View>
        </Tappable>
      </View>
      {open && (
        <View style={styles.editor}>
          <LengthControl
            testID={props.testID}
            text={text ?? planText}
            onChange={onChange}
          />
          <ActionButton
            kind="outlined"
            label={t('length.sameAsPlan')}
            onPress={() => {
              onChange(null);
              setUnfolded(false);
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: size.button },
  subject: { flex: 1, justifyContent: 'center' },
  inset: { paddingLeft: space.lg },
  length: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
  },
  down: { transform: [{ rotate: '90deg' }] },
  up: { transform: [{ rotate: '-90deg' }] },
  editor: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
});
