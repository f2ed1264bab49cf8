import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { loadIconFont } from './components/common/Icon.jsx';
import StartScreen from './components/common/StartScreen.jsx';
import RootTabs from './RootTabs.jsx';
import { layout } from './styles/shared.js';
import { useStart } from './viewmodel/common/useStart.js';

const App = () => {
  const { ready, problem, retry } = useStart(loadIconFont);
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        {ready ? <RootTabs /> : <StartScreen problem={problem} onRetry={retry} />}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
