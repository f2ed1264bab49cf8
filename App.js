import './locales/pluralRules';
import './locales/source.js';
import { createElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { loadIconFont } from './components/common/Icon.jsx';
import StartScreen from './components/common/StartScreen.jsx';
import ThemeProvider from './components/common/ThemeProvider.jsx';
import { TABS } from './components/screens.js';
import { layout } from './styles/shared.js';
import { themeAtStart } from './viewmodel/common/appearance.js';
import { useStart } from './viewmodel/common/useStart.js';
import { useSettings } from './viewmodel/settings/settings.js';

const rootTabs = () => require('./RootTabs.jsx').default;

// SQLite opens on another thread, which is time to load the first screen's code.
const prepareHome = async () => {
  await loadIconFont();
  rootTabs();
  TABS.Home.screens.Home();
};

const Diary = () => (
  <ThemeProvider choice={useSettings((settings) => settings.theme)}>{createElement(rootTabs())}</ThemeProvider>
);

const App = () => {
  const { ready, problem, retry } = useStart(prepareHome);
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        {ready ? (
          <Diary />
        ) : (
          <ThemeProvider choice={themeAtStart()}>
            <StartScreen problem={problem} onRetry={retry} />
          </ThemeProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
