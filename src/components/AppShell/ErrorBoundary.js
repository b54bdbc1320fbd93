import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {Screen} from 'common/Screen/Screen';

const CrashScreen = ({onRestart}) => {
  const {t} = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        iconColor="danger"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        actions={[
          {label: t('common.restart'), icon: 'restart', onPress: onRestart},
        ]}
      />
    </Screen>
  );
};

/** Calls `onError` when a screen fails to render. Restart mounts the screens again; services and store stay. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
