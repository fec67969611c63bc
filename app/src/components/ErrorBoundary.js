import { mdiAlertCircleOutline } from '@mdi/js';
import { Component } from 'react';
import Button from './Button';
import Empty from './Empty';

/** Keeps a fault in one screen from taking the others, and their unsaved text, with it. */
class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Empty icon={mdiAlertCircleOutline} message="This screen could not be shown.">
        <Button kind="outlined" label="Try again" onPress={() => this.setState({ hasFailed: false })} />
        <Button kind="text" label="Go back" onPress={this.props.onLeave} />
      </Empty>
    );
  }
}

export default ErrorBoundary;
