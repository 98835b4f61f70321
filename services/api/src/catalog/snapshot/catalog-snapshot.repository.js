import { Injectable } from '@nestjs/common';
import { SNAPSHOT_FORMAT_VERSION } from './catalog-snapshot.schemas.js';
import { SELECT_SNAPSHOT, SELECT_SOURCE_KEY } from './catalog-snapshot.sql.js';

@Injectable()
export class CatalogSnapshotRepository {
  async getSourceKey(executor, manufacturerName) {
    const values = [SNAPSHOT_FORMAT_VERSION, manufacturerName];
    return (await executor.queryRow(SELECT_SOURCE_KEY, values)).sourceKey;
  }

  /** Returns the `chunks` of the JSON document, and its `sourceKey`. */
  async buildDocument(executor, manufacturerName) {
    const values = [SNAPSHOT_FORMAT_VERSION, manufacturerName];
    const rows = await executor.queryRowsUnprepared(SELECT_SNAPSHOT, values);
    return { chunks: rows.map((row) => row.chunk), sourceKey: rows[0].sourceKey };
  }

  findSnapshot(executor, sourceKey) {
    return executor.queryRow('SELECT content FROM catalog_snapshots WHERE source_key = $1', [
      sourceKey,
    ]);
  }

  async replaceSnapshot(executor, sourceKey, content) {
    await executor.executeStatement('DELETE FROM catalog_snapshots');
    await executor.executeStatement(
      'INSERT INTO catalog_snapshots (source_key, content) VALUES ($1, $2)',
      [sourceKey, content],
    );
  }
}
