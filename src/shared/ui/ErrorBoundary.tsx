import { Component, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

type ErrorBoundaryState = { hasError: boolean };

/** Restarting remounts the children with fresh state in memory, and writes nothing to storage. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="alert-circle-outline"
            title="Something went wrong"
            message="Bellows had to stop. Your saved presets, progress and settings are safe."
            action={{ label: 'Restart', onPress: () => this.setState({ hasError: false }) }}
          />
        </ScrollView>
      </Screen>
    );
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
