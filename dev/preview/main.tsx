import './cancelClickAfterDrag';
import './polyfills';
import {createRoot} from 'react-dom/client';
import {DevEnvironment} from '../shell/DevEnvironment';
import {DevShell} from '../shell/DevShell';
import {createBrowserStorage} from './browserStorage';
import {createBrowserServices} from './createBrowserServices';
import {DesktopPage} from './DesktopPage';

const root = createRoot(document.getElementById('root')!);
const isDesktop = window.innerWidth >= 900;

if (isDesktop) {
  root.render(<DesktopPage />);
} else {
  window.devEnvironment = new DevEnvironment(
    createBrowserServices(import.meta.env.API_URL),
    createBrowserStorage('dev'),
  );
  root.render(<DevShell environment={window.devEnvironment} />);
}
