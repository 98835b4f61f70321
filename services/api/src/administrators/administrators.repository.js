import { Injectable } from '@nestjs/common';

@Injectable()
export class AdministratorsRepository {
  /** Reactivates an existing administrator. A new one without `name` is named after `email`. */
  upsertAdministrator(executor, { email, name }) {
    return executor.queryRow(
      `INSERT INTO administrators (email, name) VALUES ($1, coalesce($2, split_part($1, '@', 1)))
       ON CONFLICT (email) DO UPDATE SET active = true, name = coalesce($2, administrators.name)
       RETURNING id, name, email, active, created_at`,
      [email, name],
    );
  }

  findActiveAdministrator(executor, email) {
    return executor.queryRow(
      'SELECT id, name, email FROM administrators WHERE email = $1 AND active',
      [email],
    );
  }
}
