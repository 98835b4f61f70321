/**
 * Holds a value that is derived from the database, until a caller has read another version there.
 * One load runs at a time, so that waiting requests take no connection from the pool.
 */
export class VersionedCache {
  version = null;
  promise = Promise.resolve();

  constructor(loadValue) {
    this.loadValue = loadValue;
  }

  getValue(version) {
    if (version !== this.version) {
      this.version = version;
      this.promise = this.promise.then(this.loadValue, this.loadValue).catch((error) => {
        this.version = null;
        throw error;
      });
    }
    return this.promise;
  }
}
