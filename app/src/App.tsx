import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Appearance } from './Appearance';
import { layout } from './components/layout';
import { TapShield } from './components/TapShield';
import { ToastHost } from './components/ToastHost';
import { wordsFor } from './i18n/words';
import { Navigation } from './navigation/Navigation';
import type { SystemLocale } from './ports/Ports';
import { BlockedScreen } from './screens/BlockedScreen';
import { RingingScreen } from './screens/ringing/RingingScreen';
import { createQueryClient } from './state/marketQueries';
import { ServicesContext, useMonitorState, type Services } from './state/services';
import { useAppIsVisible } from './state/useAppIsVisible';

// Uncaught, a screen's error would end the process, and the watching with it.
function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  return <BlockedScreen cause="crashed" onRetry={resetErrorBoundary} />;
}

/** Of a screen reader, and of a browser's keyboard. */
const OUT_OF_REACH = { importantForAccessibility: 'no-hide-descendants', inert: true } as const;

function UnderRingingScreen({ children }: { children: ReactElement }): ReactElement {
  const ring = useMonitorState((state) => state.ring);
  return (
    <>
      <View collapsable={false} style={layout.fill} {...(ring && OUT_OF_REACH)}>
        {children}
      </View>
      {/* A toast's time starts again after a ring, so that Undo does not run out behind one. */}
      {ring ? <RingingScreen ring={ring} /> : <ToastHost />}
      <TapShield />
    </>
  );
}

/** The screens, over a monitor that the entry point has already started. */
export function App({ services }: { services: Services }): ReactElement {
  const { monitor, ports } = services;
  const [queryClient] = useState(createQueryClient);
  const phase = useStore(monitor.store, (state) => state.phase);
  const locale = useStore(monitor.store, (state) => state.settings.locale);
  const theme = useStore(monitor.store, (state) => state.settings.theme);
  // The phone's language may have changed while the app was in the background.
  useAppIsVisible();

  const screens =
    phase === 'ready' ? (
      <ErrorBoundary FallbackComponent={Crashed}>
        <UnderRingingScreen>
          <ErrorBoundary FallbackComponent={Crashed}>
            <Navigation />
          </ErrorBoundary>
        </UnderRingingScreen>
      </ErrorBoundary>
    ) : (
      phase !== 'loading' && <BlockedScreen cause={phase} />
    );
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <Appearance words={wordsFor(locale, ports.systemLocales())} theme={theme}>
          {screens}
        </Appearance>
      </QueryClientProvider>
    </ServicesContext>
  );
}

export function AppWithoutServer({
  systemLocales,
}: {
  systemLocales: SystemLocale[];
}): ReactElement {
  return (
    <Appearance words={wordsFor('system', systemLocales)} theme="system">
      <BlockedScreen cause="noServer" />
    </Appearance>
  );
}
