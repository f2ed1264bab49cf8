import './locales/pluralRules';
import './locales/source.js';
import { createElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { loadIconFont } from './components/common/Icon.jsx';
import StartScreen from './components/common/StartScreen.jsx';
import ThemeProvider from './components/common/ThemeProvider.jsx';
import { TABS } from './components/screens.js';
import { themeAtStart } from './viewmodel/common/appearance.js';
import { useStart } from './viewmodel/common/useStart.js';

const rootTabs = () => require('./RootTabs.jsx').default;

const prepareHome = async () => {
  await loadIconFont();
  rootTabs();
  TABS.Home.screens.Home();
};

const App = () => {
  const { ready, problem, retry } = useStart(prepareHome);
  return (
    <SafeAreaProvider>
      {ready ? (
        createElement(rootTabs())
      ) : (
        <ThemeProvider choice={themeAtStart()}>
          <StartScreen problem={problem} onRetry={retry} />
        </ThemeProvider>
      )}
    </SafeAreaProvider>
  );
};

export default App;
