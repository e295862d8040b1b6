import {io} from 'socket.io-client';
import type {Unsubscribe} from '../device';

/** `cursor` is null on each connection, because earlier events are not replayed. */
export type ChangesListener = (cursor: string | null) => void;

export interface LiveUpdates {
  subscribe(token: string, listener: ChangesListener): Unsubscribe;
}

export function createLiveUpdates(apiUrl: string): LiveUpdates {
  return {
    subscribe(token, listener) {
      // Long polling would need sticky sessions across server processes.
      const socket = io(apiUrl, {
        auth: {token},
        transports: ['websocket'],
        forceNew: true,
        reconnectionDelayMax: 60_000,
      });
      socket.on('changes_available', ({cursor}: {cursor: string}) =>
        listener(cursor),
      );
      socket.on('connect', () => listener(null));
      return () => {
        socket.disconnect();
      };
    },
  };
}
