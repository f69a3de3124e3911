// The package ships no types. These are the parts that we use.
declare module 'smpp' {
  import type { EventEmitter } from 'node:events';
  import type { Server } from 'node:net';

  export interface Pdu {
    command_status: number;
    response(): Pdu;
  }

  type Command = (fields: object, onResponse: (pdu: Pdu) => void) => boolean;

  export interface Session extends EventEmitter {
    bind_transmitter: Command;
    submit_sm: Command;
    enquire_link: Command;
    unbind: Command;
    send(pdu: Pdu): boolean;
    close(): void;
    destroy(): void;
  }

  const smpp: {
    connect(options: { host: string; port?: number; tls: boolean }): Session;
    createServer(onSession: (session: Session) => void): Server;
  };
  export default smpp;
}
