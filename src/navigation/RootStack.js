import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { ROUTES } from '../../constants/routes';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useTheme } from '../hooks/useTheme';
import { AboutScreen } from '../screens/About/AboutScreen';
import { BalancerScreen } from '../screens/Balancer/BalancerScreen';
import { CompareScreen } from '../screens/Compare/CompareScreen';
import { ElementDetailScreen } from '../screens/ElementDetail/ElementDetailScreen';
import { HeatmapScreen } from '../screens/Heatmap/HeatmapScreen';
import { MolarMassScreen } from '../screens/MolarMass/MolarMassScreen';
import { NuclideChartScreen } from '../screens/NuclideChart/NuclideChartScreen';
import { QuizRunScreen } from '../screens/QuizRun/QuizRunScreen';
import { QuizSetupScreen } from '../screens/QuizSetup/QuizSetupScreen';
import { ReactivityScreen } from '../screens/Reactivity/ReactivityScreen';
import { SolubilityScreen } from '../screens/Solubility/SolubilityScreen';
import { SpectraScreen } from '../screens/Spectra/SpectraScreen';
import { StatesOfMatterScreen } from '../screens/StatesOfMatter/StatesOfMatterScreen';
import { TimelineScreen } from '../screens/Timeline/TimelineScreen';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

// With Metro's inline requires, a screen's code first runs when its getter is called.
const SCREEN_GETTERS = {
  [ROUTES.mainTabs]: () => MainTabs,
  [ROUTES.about]: () => AboutScreen,
  [ROUTES.balancer]: () => BalancerScreen,
  [ROUTES.compare]: () => CompareScreen,
  [ROUTES.elementDetail]: () => ElementDetailScreen,
  [ROUTES.heatmap]: () => HeatmapScreen,
  [ROUTES.molarMass]: () => MolarMassScreen,
  [ROUTES.nuclideChart]: () => NuclideChartScreen,
  [ROUTES.quizRun]: () => QuizRunScreen,
  [ROUTES.quizSetup]: () => QuizSetupScreen,
  [ROUTES.reactivity]: () => ReactivityScreen,
  [ROUTES.solubility]: () => SolubilityScreen,
  [ROUTES.spectra]: () => SpectraScreen,
  [ROUTES.statesOfMatter]: () => StatesOfMatterScreen,
  [ROUTES.timeline]: () => TimelineScreen,
};

// From iOS 26 a swipe anywhere goes back by default, which would take the drags of the tables,
// sliders and Element Detail. Only a swipe from the edge goes back.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const DOCUMENT_TITLE = { enabled: false };

function createNavigationTheme(theme) {
  return {
    ...DefaultTheme,
    dark: theme.isDark,
    colors: {
      primary: theme.accent,
      background: theme.background,
      card: theme.surface,
      text: theme.text,
      border: theme.separator,
      notification: theme.danger,
    },
  };
}

export function RootStack() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, animation }}>
        {Object.entries(SCREEN_GETTERS).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
