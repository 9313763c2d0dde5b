import { Component } from 'react';

import { ErrorState } from './ErrorState';
import { ScrollScreen } from '../layout/ScrollScreen';

/** Replaces `children` with a retry screen after a render error, which React itself logs. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <ScrollScreen>
        <ErrorState
          title="Something went wrong."
          accent="wrong."
          message="Your saves are still on this phone."
          onRetry={() => this.setState({ hasError: false })}
        />
      </ScrollScreen>
    );
  }
}
