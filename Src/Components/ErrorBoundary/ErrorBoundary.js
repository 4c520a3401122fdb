import { Component } from "react";
import { View } from "react-native";

import EmptyState from "../EmptyState/EmptyState";
import useStyles from "./ErrorBoundaryStyles";

// Uses the theme alone, so that it renders even when a provider has failed.
function ErrorFallback({ onRetry }) {
  const styles = useStyles();
  return (
    <View style={styles.fallback}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your thanks and balances are safe. Try again to carry on."
        actionLabel="Retry"
        onAction={onRetry}
      />
    </View>
  );
}

export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRetry = () => this.setState({ hasError: false });

  render() {
    return this.state.hasError ? <ErrorFallback onRetry={this.handleRetry} /> : this.props.children;
  }
}
