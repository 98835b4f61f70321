import { Injectable } from '@nestjs/common';

const COLUMNS = 'service_phone, app_download_url, privacy_notice_url, terms_url, imprint_url';

@Injectable()
export class ProgramSettingsRepository {
  getSettings(executor) {
    return executor.queryRow(`SELECT ${COLUMNS} FROM program_settings`);
  }

  getSettingsForUpdate(transaction) {
    return transaction.queryRow(`SELECT ${COLUMNS} FROM program_settings FOR UPDATE`);
  }

  updateSettings(executor, settings) {
    const { servicePhone, appDownloadUrl, privacyNoticeUrl, termsUrl, imprintUrl } = settings;
    return executor.executeStatement(
      `UPDATE program_settings SET (${COLUMNS}) = ($1, $2, $3, $4, $5)`,
      [servicePhone, appDownloadUrl, privacyNoticeUrl, termsUrl, imprintUrl],
    );
  }
}
