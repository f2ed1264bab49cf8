import './locales/pluralRules';
import './locales/source.js';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { loadIconFont } from './components/common/Icon.jsx';
import StartScreen from './components/common/StartScreen.jsx';
import ThemeProvider from './components/common/ThemeProvider.jsx';
import RootTabs from './RootTabs.jsx';
import { layout } from './styles/shared.js';
import { themeAtStart } from './viewmodel/common/appearance.js';
import { useStart } from './viewmodel/common/useStart.js';
import { useSettings } from './viewmodel/settings/settings.js';

const Diary = () => (
  <ThemeProvider choice={useSettings((settings) => settings.theme)}>
    <RootTabs />
  </ThemeProvider>
);

const App = () => {
  const { ready, problem, retry } = useStart(loadIconFont);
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
