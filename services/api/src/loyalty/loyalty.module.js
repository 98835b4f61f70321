import { Module } from '@nestjs/common';
import { PointsModule } from './points/points.module.js';
import { RedemptionsModule } from './redemptions/redemptions.module.js';
import { RewardsModule } from './rewards/rewards.module.js';
import { ScansModule } from './scans/scans.module.js';
import { StatusModule } from './status/status.module.js';

@Module({
  imports: [PointsModule, RedemptionsModule, RewardsModule, ScansModule, StatusModule],
})
export class LoyaltyModule {}
