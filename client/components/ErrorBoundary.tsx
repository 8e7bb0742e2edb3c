import { Component, type PropsWithChildren, type ReactNode } from "react";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Accent, Headline } from "./Headline";
import { HeroScreen } from "./HeroScreen";

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <HeroScreen
        mascot={{ isAsleep: true }}
        footer={<Button label="Back to Home" onPress={() => this.setState({ hasError: false })} />}
      >
        <Headline align="center">
          That screen <Accent>tripped up</Accent>.
        </Headline>
        <AppText color="textSecondary" align="center">
          It wasn’t anything you did. Everything you saved is still on this phone.
        </AppText>
      </HeroScreen>
    );
  }
}
