import { Module } from '@nestjs/common';
import { AdministratorsRepository } from './administrators.repository.js';

@Module({
  providers: [AdministratorsRepository],
  exports: [AdministratorsRepository],
})
export class AdministratorsModule {}
