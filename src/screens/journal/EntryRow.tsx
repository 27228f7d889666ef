import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Hint } from '../../components/AppText';
import { cardStyles } from '../../components/Card';
import { Tappable } from '../../components/Tappable';
import type { Entry } from '../../journal/entry';
import { space } from '../../theme/tokens';
import { useStack } from '../routes';
import { useEntryCaption } from './useEntryCaption';

export const EntryRow = memo(function EntryRowContent({
  entry,
}: {
  entry: Entry;
}): ReactElement {
  const navigation = useStack();
  const caption = useEntryCaption()(entry);
  return (
    <Tappable
      label={`${caption}. ${entry.body}`}
      onPress={() => navigation.navigate('Entry', { id: entry.id })}
      style={[cardStyles.card, styles.row]}
    >
      <Hint>{caption}</Hint>
      <AppText numberOfLines={2}>{entry.body}</AppText>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { gap: space.xs, padding: space.lg, marginBottom: space.md },
});
