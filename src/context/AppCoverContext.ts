import {createContext} from 'react';

/**
 * True while the app lock covers the app. A native modal has its own window
 * above the cover, so it must hide itself.
 */
export const IsAppCoveredContext = createContext(false);
