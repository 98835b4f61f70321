import { Injectable } from '@nestjs/common';

const COLUMNS = `service_phone, app_download_url, privacy_notice_url, terms_url, imprint_url,
  service_email, guarantor_address, warranty_terms`;

@Injectable()
export class ProgramSettingsRepository {
  getSettings(executor) {
    return executor.queryRow(`SELECT ${COLUMNS} FROM program_settings`);
  }

  getSettingsForUpdate(transaction) {
    return transaction.queryRow(`SELECT ${COLUMNS} FROM program_settings FOR UPDATE`);
  }

  updateSettings(executor, settings) {
    return executor.executeStatement(
      `UPDATE program_settings SET (${COLUMNS}) = ($1, $2, $3, $4, $5, $6, $7, $8)`,
      [
        settings.servicePhone,
        settings.appDownloadUrl,
        settings.privacyNoticeUrl,
        settings.termsUrl,
        settings.imprintUrl,
        settings.serviceEmail,
        settings.guarantorAddress,
        settings.warrantyTerms,
      ],
    );
  }
}
