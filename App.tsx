import {ErrorBoundary} from 'react-error-boundary';
import {UiProviders} from './src/components/UiProviders';
import {ServicesProvider} from './src/context/ServicesContext';
import {SessionProvider} from './src/context/SessionContext';
import {ThemeProvider} from './src/context/ThemeContext';
import {TimeProvider} from './src/context/TimeContext';
import {RootNavigator} from './src/navigation/RootNavigator';
import {UnexpectedErrorScreen} from './src/screens/launch/UnexpectedErrorScreen';
import type {Services} from './src/services/Services';

export default function App({services}: {services: Services}) {
  return (
    <ServicesProvider services={services}>
      <ThemeProvider>
        <UiProviders>
          <ErrorBoundary FallbackComponent={UnexpectedErrorScreen}>
            <TimeProvider>
              <SessionProvider>
                <RootNavigator />
              </SessionProvider>
            </TimeProvider>
          </ErrorBoundary>
        </UiProviders>
      </ThemeProvider>
    </ServicesProvider>
  );
}
