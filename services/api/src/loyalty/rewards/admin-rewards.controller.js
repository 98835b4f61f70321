import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  Param,
  Patch,
  Post,
  Put,
  Query,
  UploadedFiles,
} from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { FileUpload } from '../../infrastructure/files/file-upload.js';
import { MAX_IMAGE_MEGABYTES } from '../../infrastructure/files/image-encoder.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { IdempotencyKey } from '../../infrastructure/idempotency/idempotency-key.js';
import {
  adminRewardListQuerySchema,
  adminRewardListSchema,
  adminRewardSchema,
  rewardChangesSchema,
  rewardInputSchema,
} from './rewards.schemas.js';
import { RewardsService } from './rewards.service.js';

const REWARD_SUBJECT = { resource: 'rewards', tableName: 'rewards', nameSql: 'title' };

@Controller('admin/rewards')
@Dependencies(RewardsService)
export class AdminRewardsController {
  constructor(rewardsService) {
    this.rewardsService = rewardsService;
  }

  @Get()
  @RequireStaffRole('editor')
  @ResponseSchema(200, adminRewardListSchema)
  @Bind(Query({ schema: adminRewardListQuerySchema }))
  listRewards(query) {
    return this.rewardsService.listRewards(query);
  }

  @Get(':id')
  @RequireStaffRole('editor')
  @ResponseSchema(200, adminRewardSchema)
  @Bind(Param('id', { schema: idSchema }))
  getReward(rewardId) {
    return this.rewardsService.getReward(rewardId);
  }

  @Post()
  @RequireStaffRole('editor')
  @Audit('createReward', REWARD_SUBJECT)
  @ResponseSchema(201, adminRewardSchema)
  @Bind(Body({ schema: rewardInputSchema }), IdempotencyKey())
  createReward(reward, idempotencyKey) {
    return this.rewardsService.createReward(reward, idempotencyKey);
  }

  @Patch(':id')
  @RequireStaffRole('editor')
  @Audit('updateReward', REWARD_SUBJECT)
  @ResponseSchema(200, adminRewardSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: rewardChangesSchema }))
  updateReward(rewardId, changes) {
    return this.rewardsService.updateReward(rewardId, changes);
  }

  @Delete(':id')
  @RequireStaffRole('editor')
  @Audit('deleteReward', REWARD_SUBJECT)
  @EmptyResponse()
  @Bind(Param('id', { schema: idSchema }))
  deleteReward(rewardId) {
    return this.rewardsService.deleteReward(rewardId);
  }

  @Put(':id/image')
  @RequireStaffRole('editor')
  @Audit('replaceRewardImage', REWARD_SUBJECT)
  @FileUpload({ fieldName: 'file', maxMegabytes: MAX_IMAGE_MEGABYTES })
  @ResponseSchema(200, adminRewardSchema)
  @Bind(Param('id', { schema: idSchema }), UploadedFiles())
  replaceRewardImage(rewardId, uploads) {
    return this.rewardsService.replaceImage(rewardId, uploads?.[0]);
  }

  @Delete(':id/image')
  @RequireStaffRole('editor')
  @Audit('deleteRewardImage', REWARD_SUBJECT)
  @ResponseSchema(200, adminRewardSchema)
  @Bind(Param('id', { schema: idSchema }))
  deleteRewardImage(rewardId) {
    return this.rewardsService.updateReward(rewardId, { imageUrl: null });
  }
}
