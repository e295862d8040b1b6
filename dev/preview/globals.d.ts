import type {DevEnvironment} from '../shell/DevEnvironment';

declare global {
  interface Window {
    /** Used by the desktop page's dev panel and by the Playwright fixtures. */
    devEnvironment: DevEnvironment;
  }

  interface ImportMetaEnv {
    readonly API_URL: string;
  }
}
