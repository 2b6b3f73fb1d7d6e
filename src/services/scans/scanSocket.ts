import { io } from 'socket.io-client';

import type { ScanEvents } from '../capture';

export function createScanSocket(apiUrl: string): ScanEvents {
  // Socket.IO would read a path in the URL as a namespace.
  const [, origin, pathPrefix] = /^(\w+:\/\/[^/]+)(.*?)\/?$/.exec(apiUrl) ?? [];
  return {
    connect(token, { onConnected, onScanFinished }) {
      const socket = io(origin, {
        path: `${pathPrefix}/socket.io`,
        auth: { token },
        // Long polling would require sticky sessions across API processes.
        transports: ['websocket'],
        forceNew: true,
      });
      socket.on('connect', onConnected);
      socket.on('scan_finished', onScanFinished);
      return () => socket.disconnect();
    },
  };
}
