import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import Button from './Button.jsx';
import EmptyState from './EmptyState.jsx';
import Page from './Page.jsx';

const Crashed = ({ error, resetErrorBoundary }) => {
  const navigation = useNavigation();
  const handleHome = () => {
    const root = navigation.getParent('Root') ?? navigation;
    root.reset({ routes: [{ name: 'Tabs' }] });
  };
  return (
    <Page title={t`Something went wrong`}>
      <EmptyState
        icon="alert-circle-outline"
        text={[t`This screen could not be shown. Your diary is unchanged.`, error.message].join('\n')}
      />
      <Button title={t`Back to Home`} onPress={handleHome} />
      <Button title={t`Try again`} kind="secondary" onPress={resetErrorBoundary} />
    </Page>
  );
};

const ScreenBoundary = ({ children }) => <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;

export default ScreenBoundary;
