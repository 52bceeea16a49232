import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Component, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from 'src/components/EmptyState';
import { ScrollContent } from 'src/components/ScrollContent';
import type { CrashReporter } from 'src/services/services';
import { useTheme } from 'src/theme/theme';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.captureException(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashNotice onRetry={() => this.setState({ hasError: false })} />;
  }
}

function CrashNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  const { colors } = useTheme();

  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <ScrollContent>
        <EmptyState
          icon={LifeBuoy}
          title="Something went wrong"
          message="Tideflats hit a problem showing this screen. The shifts you saved are safe."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      </ScrollContent>
    </SafeAreaView>
  );
}
