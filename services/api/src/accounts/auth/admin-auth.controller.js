import { Bind, Body, Controller, Dependencies, Ip, Post } from '@nestjs/common';
import {
  AllowAnonymous,
  BearerToken,
  RequireStaffRole,
} from '../../infrastructure/access/access-policy.js';
import { SessionsService } from '../../infrastructure/access/sessions.service.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { AdminAuthService } from './admin-auth.service.js';
import {
  adminSessionSchema,
  codeRequestSchema,
  codeResultSchema,
  verificationRequestSchema,
} from './auth.schemas.js';

@Controller('admin/auth')
@Dependencies(AdminAuthService, SessionsService)
export class AdminAuthController {
  constructor(adminAuthService, sessionsService) {
    this.adminAuthService = adminAuthService;
    this.sessionsService = sessionsService;
  }

  @Post('code')
  @AllowAnonymous()
  @ResponseSchema(200, codeResultSchema)
  @Bind(Body({ schema: codeRequestSchema }), Ip())
  requestCode(body, clientIp) {
    return this.adminAuthService.requestCode(body, clientIp);
  }

  @Post('verify')
  @AllowAnonymous()
  @ResponseSchema(200, adminSessionSchema)
  @Bind(Body({ schema: verificationRequestSchema }), Ip())
  verifyCode(body, clientIp) {
    return this.adminAuthService.verifyCode(body, clientIp);
  }

  @Post('sign-out')
  @RequireStaffRole('editor', 'service')
  @EmptyResponse()
  @Bind(BearerToken())
  endSession(token) {
    return this.sessionsService.endAdministratorSession(token);
  }
}
