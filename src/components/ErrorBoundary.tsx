import { Component, type ReactNode } from 'react';
import { t } from '../i18n/translate';
import { Step } from './Step';

interface BoundaryState {
  crashed: boolean;
}

/** The services live outside React, so drawing afresh loses nothing. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  BoundaryState
> {
  state: BoundaryState = { crashed: false };

  static getDerivedStateFromError(): BoundaryState {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) {
      return this.props.children;
    }
    return (
      <Step
        icon="alert"
        title={t('fault.crashTitle')}
        body={t('fault.crash')}
        action={{
          label: t('fault.crashAction'),
          onPress: () => this.setState({ crashed: false }),
        }}
      />
    );
  }
}
