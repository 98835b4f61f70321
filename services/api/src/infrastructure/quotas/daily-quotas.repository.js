import { Injectable } from '@nestjs/common';

@Injectable()
export class DailyQuotasRepository {
  /** Returns the day's new total. The row stays locked until `transaction` ends. */
  async addUsage(transaction, { subjectId, quotaName, usageDate, count }) {
    const { usedCount } = await transaction.queryRow(
      `INSERT INTO daily_quota_usage AS usage (subject_id, quota_name, usage_date, used_count)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (subject_id, quota_name, usage_date)
         DO UPDATE SET used_count = usage.used_count + $4
       RETURNING used_count`,
      [subjectId, quotaName, usageDate, count],
    );
    return usedCount;
  }

  deleteSubjectUsage(executor, subjectId) {
    return executor.executeStatement('DELETE FROM daily_quota_usage WHERE subject_id = $1', [
      subjectId,
    ]);
  }

  deleteUsageBefore(executor, usageDate) {
    return executor.executeStatement('DELETE FROM daily_quota_usage WHERE usage_date < $1', [
      usageDate,
    ]);
  }
}
