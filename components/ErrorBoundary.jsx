import { Component } from "react";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { StatusMessage } from "@/components/StatusMessage";

/** Keeps a rendering error in one screen from closing the app. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen title="Sorry">
        <ScrollBody>
          <StatusMessage
            icon="alert-circle-outline"
            message="This screen couldn't be shown. Your drafts and unsent work are still on this device."
            actionLabel="Retry"
            onAction={() => this.setState({ hasFailed: false })}
          />
        </ScrollBody>
      </Screen>
    );
  }
}
