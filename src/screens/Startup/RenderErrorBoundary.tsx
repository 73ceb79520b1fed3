import { Component, type ReactNode } from "react";

import { EmptyState, Screen } from "../../components/common";

interface RenderErrorState {
  hasError: boolean;
}

/** Shows a recovery screen after a render error, and remounts its children on request. */
export class RenderErrorBoundary extends Component<{ children: ReactNode }, RenderErrorState> {
  override state: RenderErrorState = { hasError: false };

  static getDerivedStateFromError(): RenderErrorState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="construct-outline"
          iconColor="amber"
          title="Something went wrong"
          message="This screen could not be shown. Everything you saved is still here."
          action={{ label: "Restart Keeprate", onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
