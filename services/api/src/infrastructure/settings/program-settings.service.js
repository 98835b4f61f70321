import { Dependencies, Injectable } from '@nestjs/common';
import { CONFIG } from '../config/config.js';
import { formatPhoneNumber } from '../contact-details/phone-number.js';
import { Database } from '../database/database.js';
import { ProgramSettingsRepository } from './program-settings.repository.js';

@Injectable()
@Dependencies(CONFIG, Database, ProgramSettingsRepository)
export class ProgramSettingsService {
  constructor(config, database, settingsRepository) {
    this.config = config;
    this.database = database;
    this.settingsRepository = settingsRepository;
  }

  async getSettings(executor = this.database) {
    const settings = await this.settingsRepository.getSettings(executor);
    return {
      ...settings,
      manufacturerName: this.config.manufacturerName,
      servicePhone: settings.servicePhone && formatPhoneNumber(settings.servicePhone),
    };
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
