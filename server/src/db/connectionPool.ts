import pg from 'pg';

type ConnectCallback = Parameters<pg.Pool['connect']>[0];

/**
 * A pool whose `connect(callback)` ignores a second release. graphile-worker releases its listening
 * client twice if the connection fails while it stops, and pg's error would then end the process.
 */
export class ConnectionPool extends pg.Pool {
  override connect(): Promise<pg.PoolClient>;
  override connect(callback: ConnectCallback): undefined;
  override connect(callback?: ConnectCallback): Promise<pg.PoolClient> | undefined {
    if (!callback) return super.connect();
    super.connect((connectionError, client, releaseClient) => {
      let isReleased = false;
      callback(connectionError, client, (releaseError) => {
        // After a failure to connect, pg may pass no `releaseClient`.
        if (!client || isReleased) return;
        isReleased = true;
        releaseClient(releaseError);
      });
    });
    return undefined;
  }
}
