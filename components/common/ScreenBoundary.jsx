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
    <Page title="Something went wrong">
      <EmptyState
        icon="alert-circle-outline"
        text={`This screen could not be shown. Your diary is unchanged.\n${error.message}`}
      />
      <Button title="Back to Home" onPress={handleHome} />
      <Button title="Try again" kind="secondary" onPress={resetErrorBoundary} />
    </Page>
  );
};

const ScreenBoundary = ({ children }) => <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;

export default ScreenBoundary;
