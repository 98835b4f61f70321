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
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { FileUpload } from '../../infrastructure/files/file-upload.js';
import { MAX_IMAGE_MEGABYTES } from '../../infrastructure/files/image-encoder.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import {
  adminRewardListQuerySchema,
  adminRewardListSchema,
  adminRewardSchema,
  rewardChangesSchema,
  rewardInputSchema,
} from './rewards.schemas.js';
import { RewardsService } from './rewards.service.js';

@Controller('admin/rewards')
@Dependencies(RewardsService)
export class AdminRewardsController {
  constructor(rewardsService) {
    this.rewardsService = rewardsService;
  }

  @Get()
  @RequireAdministrator()
  @ResponseSchema(200, adminRewardListSchema)
  @Bind(Query({ schema: adminRewardListQuerySchema }))
  listRewards(query) {
    return this.rewardsService.listRewards(query);
  }

  @Get(':id')
  @RequireAdministrator()
  @ResponseSchema(200, adminRewardSchema)
  @Bind(Param('id', { schema: idSchema }))
  getReward(rewardId) {
    return this.rewardsService.getReward(rewardId);
  }

  @Post()
  @RequireAdministrator()
  @ResponseSchema(201, adminRewardSchema)
  @Bind(Body({ schema: rewardInputSchema }))
  createReward(reward) {
    return this.rewardsService.createReward(reward);
  }

  @Patch(':id')
  @RequireAdministrator()
  @ResponseSchema(200, adminRewardSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: rewardChangesSchema }))
  updateReward(rewardId, changes) {
    return this.rewardsService.updateReward(rewardId, changes);
  }

  @Delete(':id')
  @RequireAdministrator()
  @EmptyResponse()
  @Bind(Param('id', { schema: idSchema }))
  deleteReward(rewardId) {
    return this.rewardsService.deleteReward(rewardId);
  }

  @Put(':id/image')
  @RequireAdministrator()
  @FileUpload({ fieldName: 'file', maxMegabytes: MAX_IMAGE_MEGABYTES })
  @ResponseSchema(200, adminRewardSchema)
  @Bind(Param('id', { schema: idSchema }), UploadedFiles())
  replaceRewardImage(rewardId, uploads) {
    return this.rewardsService.replaceImage(rewardId, uploads?.[0]);
  }

  @Delete(':id/image')
  @RequireAdministrator()
  @ResponseSchema(200, adminRewardSchema)
  @Bind(Param('id', { schema: idSchema }))
  deleteRewardImage(rewardId) {
    return this.rewardsService.updateReward(rewardId, { imageUrl: null });
  }
}
