import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import { layout } from '../../styles/shared.js';
import { useBrowser } from '../../viewmodel/library/links.js';
import Button from '../common/Button.jsx';
import EmptyState from '../common/EmptyState.jsx';
import IconButton from '../common/IconButton.jsx';
import Page from '../common/Page.jsx';

// The WebView hands an address outside its list to other apps. So all reach `allows`, which lets only https through.
const EVERY_ORIGIN = ['*'];

const BrowserScreen = ({ route }) => {
  const url = route.params?.url;
  const { host, canGoBack, problem, retry, allows, follow, fail } = useBrowser(url);
  const webView = useRef(null);
  const previous = (
    <IconButton icon="arrow-undo-outline" label={t`Previous page`} onPress={() => webView.current.goBack()} />
  );
  return (
    <Page title={host ?? t`Link`} scroll={false} action={!problem && canGoBack && previous}>
      {problem ? (
        <View style={[layout.page, layout.stack]}>
          <EmptyState icon="globe-outline" text={problem} />
          {retry && <Button title={t`Try again`} kind="secondary" onPress={retry} />}
        </View>
      ) : (
        <WebView
          ref={webView}
          testID="web-page"
          source={{ uri: url }}
          originWhitelist={EVERY_ORIGIN}
          onShouldStartLoadWithRequest={allows}
          onNavigationStateChange={follow}
          onError={fail}
          // On Android a second window would open in another app, past the check.
          setSupportMultipleWindows={false}
          mixedContentMode="never"
          incognito
          startInLoadingState
          allowsBackForwardNavigationGestures
        />
      )}
    </Page>
  );
};

export default BrowserScreen;
