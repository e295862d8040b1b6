import {useState} from 'react';
import {DevPanel} from '../panel/DevPanel';
import type {DevEnvironment} from '../shell/DevEnvironment';

/**
 * Shows the app beside the dev panel. The app runs in an iframe so that window
 * dimensions, modals and sheets have the size of a phone.
 */
export function DesktopPage() {
  const [environment, setEnvironment] = useState<DevEnvironment>();

  return (
    <main className="desktop-page">
      <iframe
        title="Footing"
        // Browsers refuse an iframe whose URL equals its parent's.
        src="/?framed"
        onLoad={event =>
          setEnvironment(event.currentTarget.contentWindow?.devEnvironment)
        }
      />
      <aside>{environment && <DevPanel environment={environment} />}</aside>
    </main>
  );
}
