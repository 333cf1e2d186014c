import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {Translation} from 'react-i18next';

import {ErrorScreen} from './ErrorScreen';

interface ErrorBoundaryState {
  error: Error | null;
}

export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {error: null};

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return {error};
  }

  render(): ReactNode {
    const {error} = this.state;
    if (!error) return this.props.children;
    return (
      <Translation>
        {t => (
          <ErrorScreen
            title={t('errors.crashTitle')}
            message={t('errors.crashMessage')}
            error={error}
            onRetry={() => this.setState({error: null})}
          />
        )}
      </Translation>
    );
  }
}
