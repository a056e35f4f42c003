import { Component } from 'react';
import RecoveryScreen from './RecoveryScreen';

/** Replaces a tree that failed to render. React itself logs the error. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <RecoveryScreen
        title="Something went wrong"
        message="It wasn't anything you did. Everything you saved is still here."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}

export default ErrorBoundary;
