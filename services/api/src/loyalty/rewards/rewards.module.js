import { Module } from '@nestjs/common';
import { CoverImages } from '../../infrastructure/files/cover-images.js';
import { AdminRewardsController } from './admin-rewards.controller.js';
import { RewardsController } from './rewards.controller.js';
import { RewardsRepository } from './rewards.repository.js';
import { RewardsService } from './rewards.service.js';

@Module({
  controllers: [RewardsController, AdminRewardsController],
  providers: [RewardsService, RewardsRepository, CoverImages],
  exports: [RewardsService],
})
export class RewardsModule {}
