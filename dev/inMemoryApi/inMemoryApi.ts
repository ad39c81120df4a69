import { createFaultInjector, type FaultInjector } from '../faultInjector';
import { settleRequest } from '../httpReplies';
import { createDatabase } from './database';
import { LiveSocket } from './liveSocket';
import { handleRequest } from './requestHandler';

interface InMemoryApi extends FaultInjector {
  /** Opens `/live`. While a fault is set, the socket closes instead of delivering anything. */
  openSocket(): WebSocket;
  /** The code that the real server would have mailed to `email`. */
  getResetCode(email: string): string | undefined;
}

/** A stand-in for the server. tests/contract holds both to the same behaviour. */
export function createInMemoryApi(): InMemoryApi {
  const database = createDatabase();
  const faultInjector = createFaultInjector(async (config) =>
    settleRequest(config, handleRequest(database, config)),
  );
  const isReachable = (): boolean => faultInjector.getFault() === null;
  return {
    ...faultInjector,
    openSocket: () => new LiveSocket(database, isReachable) as unknown as WebSocket,
    getResetCode: (email) => database.resetCodes.get(email)?.code,
  };
}
