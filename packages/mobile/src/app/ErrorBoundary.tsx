import type { ReactNode } from 'react';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export interface ErrorBoundaryProps {
  children: ReactNode;
}

/** Replaces a crashed screen with a way to start again. React itself logs the error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <EmptyState icon={CircleAlert} title="Something went wrong" message="Everything you saved is safe.">
        <Button label="Start again" onPress={() => this.setState({ hasFailed: false })} />
      </EmptyState>
    );
  }
}
