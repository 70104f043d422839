import i18next from 'i18next';
import { Component, type PropsWithChildren } from 'react';
import { logProblem } from '../../utils/log';
import { FullNotice } from './FullNotice';

/** Catches a screen that throws. Going on mounts the screens afresh; the outbox lives outside them. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  { broken: boolean }
> {
  override state = { broken: false };

  static getDerivedStateFromError() {
    return { broken: true };
  }

  override componentDidCatch(error: Error) {
    logProblem('Showing a screen', error);
  }

  override render() {
    if (!this.state.broken) return this.props.children;
    return (
      <FullNotice
        icon="alert-circle-outline"
        title={i18next.t('trouble.title')}
        hint={i18next.t('trouble.body')}
        action={i18next.t('trouble.action')}
        onAction={() => this.setState({ broken: false })}
      />
    );
  }
}
