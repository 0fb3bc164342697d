import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { layout } from './components/layout';
import type { Settings } from './engine/settings';
import type { Words } from './i18n/words';
import { WordsContext } from './state/services';
import { useLoadedScript } from './theme/fonts';
import { SchemeContext, ScriptContext } from './theme/ThemeContext';
import { PALETTES } from './theme/tokens';

interface Props {
  words: Words;
  theme: Settings['theme'];
  /** The splash screen stays until there are some. */
  children: ReactNode;
}

/** Gives every screen its language, fonts and colours. */
export function Appearance({ words, theme, children }: Props): ReactElement | null {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const script = useLoadedScript(words.language);
  const ready = script !== null && !!children;
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={[layout.fill, { backgroundColor: PALETTES[scheme].background }]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <SafeAreaProvider>
        <WordsContext value={words}>
          <ScriptContext value={script}>
            <SchemeContext value={scheme}>{children}</SchemeContext>
          </ScriptContext>
        </WordsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
