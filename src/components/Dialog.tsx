import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { colors, space } from '../theme/tokens';
import { ActionButton, type ButtonKind } from './ActionButton';
import { AppText } from './AppText';
import { Card } from './Card';

interface DialogProps {
  title: string;
  onDismiss(): void;
  children: ReactNode;
}

/** Shown while it is rendered, except under the shield or another screen. */
export function Dialog({
  title,
  onDismiss,
  children,
}: DialogProps): ReactElement | null {
  return useIsFocused() ? (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.page}
        >
          <Card style={styles.card}>
            <AppText variant="heading">{title}</AppText>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  ) : null;
}

interface QuestionProps {
  title: string;
  body: string;
  confirm: string;
  cancel: string;
  /** Confirming loses nothing, so it is the button that stands out. */
  harmless?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function Question(props: QuestionProps): ReactElement {
  const [confirmKind, cancelKind]: ButtonKind[] = props.harmless
    ? ['filled', 'quiet']
    : ['danger', 'filled'];
  return (
    <Dialog title={props.title} onDismiss={props.onCancel}>
      <AppText tone="muted" style={styles.body}>
        {props.body}
      </AppText>
      <ActionButton
        kind={confirmKind}
        label={props.confirm}
        onPress={props.onConfirm}
      />
      <ActionButton
        kind={cancelKind}
        label={props.cancel}
        onPress={props.onCancel}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxl * 2,
  },
  card: { width: '100%', maxWidth: 328 },
  body: { marginBottom: space.xs },
});
