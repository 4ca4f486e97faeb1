import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {Component, type ReactNode} from 'react';
import {i18n} from '../../translation';
import {Button, EmptyState} from '../generic';
import {StandalonePage} from './StandalonePage';

type ErrorBoundaryState = {hasError: boolean};

/** Catches rendering errors. Its button mounts `children` anew, which opens Projects. */
export class ErrorBoundary extends Component<
  {children: ReactNode},
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <StandalonePage>
        <EmptyState
          icon={CircleAlert}
          tone="error"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}>
          <Button
            label={i18n.t('common.backToProjects')}
            onPress={() => this.setState({hasError: false})}
          />
        </EmptyState>
      </StandalonePage>
    );
  }
}
