import { hide as hideSplash } from 'expo-splash-screen';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PillButton } from './design-system';
import { StandalonePage } from './StandalonePage';

function CrashPage({ onRetry }) {
  const { t } = useTranslation();
  return (
    <StandalonePage>
      <EmptyState icon="warning-outline" title={t('startup.crashed')} hint={t('common.nothingLost')}>
        <PillButton label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </StandalonePage>
  );
}

/** The root error boundary. It reports nothing to anyone. */
export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch() {
    hideSplash();
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return <CrashPage onRetry={() => this.setState({ crashed: false })} />;
  }
}
