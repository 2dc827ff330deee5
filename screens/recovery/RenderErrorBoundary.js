import React, {Component} from 'react';

import RecoveryScreen from './RecoveryScreen';

/** Replaces screens that fail to render. The recorder runs outside React and is not affected. */
class RenderErrorBoundary extends Component {
    state = {hasError: false};

    static getDerivedStateFromError() {
        return {hasError: true};
    }

    handleReset = () => this.setState({hasError: false});

    render() {
        return this.state.hasError ? (
            <RecoveryScreen onReset={this.handleReset} />
        ) : (
            this.props.children
        );
    }
}

export default RenderErrorBoundary;
