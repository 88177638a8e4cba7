import {Component, type PropsWithChildren} from 'react';

import {EmptyState} from '../feedback/EmptyState';
import {BrandScreen} from './BrandScreen';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: unknown) => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <BrandScreen>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          text="Everything you saved is still on this phone."
          action={{
            label: 'Back to Aisleworth',
            onPress: () => this.setState({hasError: false}),
          }}
        />
      </BrandScreen>
    );
  }
}
