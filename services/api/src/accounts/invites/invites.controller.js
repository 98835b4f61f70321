import { Bind, Controller, Delete, Dependencies, Get, Param, Post, Query } from '@nestjs/common';
import { CurrentUser, RequireRole } from '../../infrastructure/access/access-policy.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import {
  inviteCodeSchema,
  inviteListQuerySchema,
  invitePageSchema,
  inviteSchema,
} from './invites.schemas.js';
import { InvitesService } from './invites.service.js';

@Controller('company/invites')
@Dependencies(InvitesService)
export class InvitesController {
  constructor(invitesService) {
    this.invitesService = invitesService;
  }

  @Get()
  @RequireRole('owner')
  @ResponseSchema(200, invitePageSchema)
  @Bind(CurrentUser(), Query({ schema: inviteListQuerySchema }))
  listInvites(user, query) {
    return this.invitesService.listUsableInvites(user.companyId, query);
  }

  @Post()
  @RequireRole('owner')
  @ResponseSchema(201, inviteSchema)
  @Bind(CurrentUser())
  createInvite(user) {
    return this.invitesService.createInvite(user);
  }

  @Delete(':code')
  @RequireRole('owner')
  @EmptyResponse()
  @Bind(CurrentUser(), Param('code', { schema: inviteCodeSchema }))
  revokeInvite(user, code) {
    return this.invitesService.revokeInvite(user, code);
  }
}
