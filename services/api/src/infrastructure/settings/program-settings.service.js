import { Dependencies, Injectable } from '@nestjs/common';
import { formatPhoneNumber } from '../contact-details/phone-number.js';
import { Database } from '../database/database.js';
import { ProgramSettingsRepository } from './program-settings.repository.js';

@Injectable()
@Dependencies(Database, ProgramSettingsRepository)
export class ProgramSettingsService {
  constructor(database, settingsRepository) {
    this.database = database;
    this.settingsRepository = settingsRepository;
  }

  async getSettings() {
    const { servicePhone, ...links } = await this.settingsRepository.getSettings(this.database);
    return { servicePhone: servicePhone && formatPhoneNumber(servicePhone), ...links };
  }

  async replaceSettings(settings) {
    await this.settingsRepository.updateSettings(this.database, settings);
    return this.getSettings();
  }

  async updateSettings(changes) {
    await this.database.runInTransaction(async (transaction) => {
      const settings = await this.settingsRepository.getSettingsForUpdate(transaction);
      await this.settingsRepository.updateSettings(transaction, { ...settings, ...changes });
    });
    return this.getSettings();
  }
}
