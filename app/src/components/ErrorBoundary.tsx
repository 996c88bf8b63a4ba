import { Component, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

import { Button } from './Button';
import { EmptyState } from './States';

/** Keeps a crash, or a part of the web app that did not download, from blanking the screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  // React remembers a failed download, so only a reload tries it again.
  retry = () => (Platform.OS === 'web' ? window.location.reload() : this.setState({ hasFailed: false }));

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <EmptyState icon="alert-triangle" tone="danger" title={i18n.t('common.loadFailed')}>
        <Button kind="outline" label={i18n.t('common.retry')} onPress={this.retry} />
      </EmptyState>
    );
  }
}
