import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ForbiddenError, OwnerOnlyError, UnauthenticatedError } from '../common/errors.js';
import { areSecretsEqual } from '../common/tokens.js';
import { CONFIG } from '../config/config.js';
import { Database } from '../database/database.js';
import { ACCESS_POLICY, readBearerToken } from './access-policy.js';
import { findActiveImportKey } from './import-keys.js';
import { SessionsService } from './sessions.service.js';

/** Enforces the access policy of each route, and denies a route that declares none. */
@Injectable()
@Dependencies(CONFIG, Database, Reflector, SessionsService)
export class AccessGuard {
  constructor(config, database, reflector, sessionsService) {
    this.config = config;
    this.database = database;
    this.reflector = reflector;
    this.sessionsService = sessionsService;
  }

  async canActivate(context) {
    const policy = this.reflector.get(ACCESS_POLICY, context.getHandler());
    if (policy?.audience === 'anonymous') {
      return true;
    }

    const request = context.switchToHttp().getRequest();
    const token = readBearerToken(request);
    if (!token) {
      throw new UnauthenticatedError();
    }

    if (policy?.acceptsImportKey) {
      request.importKey = await findActiveImportKey(this.database, token);
      if (request.importKey) {
        return true;
      }
    }

    switch (policy?.audience) {
      case 'user':
        request.user = await this.sessionsService.authenticateUser(token);
        if (!policy.roles.includes(request.user.role)) {
          throw new OwnerOnlyError();
        }
        return true;
      case 'administrator':
        request.administrator = await this.sessionsService.authenticateAdministrator(token);
        if (!policy.roles.includes(request.administrator.role)) {
          throw new ForbiddenError('ROLE_NOT_PERMITTED', 'Your role does not permit this');
        }
        return true;
      case 'website':
        if (!this.config.websiteApiKey || !areSecretsEqual(token, this.config.websiteApiKey)) {
          throw new UnauthenticatedError();
        }
        return true;
      default:
        throw new UnauthenticatedError('Route declares no access policy');
    }
  }
}
