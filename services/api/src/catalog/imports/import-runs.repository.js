import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

const RUN_COLUMNS = `run.id, kind, file_name, mapping_name, is_dry_run, started_at, summary,
  failure_message, administrator.name AS administrator_name, import_key.name AS key_name`;

const RUN_TABLES = `import_runs run
  LEFT JOIN administrators administrator ON administrator.id = run.administrator_id
  LEFT JOIN import_keys import_key ON import_key.id = run.import_key_id`;

@Injectable()
export class ImportRunsRepository {
  listRuns(executor, query) {
    return queryAdminList(executor, {
      sql: `SELECT ${RUN_COLUMNS} FROM ${RUN_TABLES}
            WHERE NOT is_dry_run
              AND ($1::text IS NULL OR concat_ws(' ', file_name, administrator.name, import_key.name) ~* $1)
              AND ($2::text IS NULL OR kind = $2)`,
      values: [createSearchPattern(query.q), query.kind],
      orderColumns: ['started_at', 'run.id'],
      query,
    });
  }

  findRun(executor, runId) {
    return executor.queryRow(`SELECT ${RUN_COLUMNS}, errors FROM ${RUN_TABLES} WHERE run.id = $1`, [
      runId,
    ]);
  }

  insertRun(executor, run) {
    return executor.queryRow(
      `INSERT INTO import_runs (
         kind, file_name, mapping_name, administrator_id, import_key_id, is_dry_run, started_at,
         summary, errors, failure_message
       )
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) RETURNING id`,
      [
        run.kind,
        run.fileName,
        run.mappingName,
        run.administratorId,
        run.importKeyId,
        run.isDryRun,
        run.startedAt,
        run.summary,
        JSON.stringify(run.errors ?? []),
        run.failureMessage,
      ],
    );
  }

  deleteRunsBefore(executor, cutoffTime, dryRunCutoffTime) {
    return executor.executeStatement(
      'DELETE FROM import_runs WHERE started_at < $1 OR (is_dry_run AND started_at < $2)',
      [cutoffTime, dryRunCutoffTime],
    );
  }
}
