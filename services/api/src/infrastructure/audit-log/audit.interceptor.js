import { Dependencies, Injectable } from '@nestjs/common';
import { lastValueFrom, of } from 'rxjs';
import { AuditLogService } from './audit-log.service.js';

const READING_METHODS = ['GET', 'HEAD'];
// Their POST routes change no program data.
const UNAUDITED_RESOURCES = ['auth', 'file-matches'];

/** Records each change of an administrator. `RequireAdministrator` applies it. */
@Injectable()
@Dependencies(AuditLogService)
export class AuditInterceptor {
  constructor(auditLogService) {
    this.auditLogService = auditLogService;
  }

  async intercept(context, next) {
    const { method, routeOptions, params, administrator } = context.switchToHttp().getRequest();
    const resource = routeOptions.url.split('/')[2];
    if (READING_METHODS.includes(method) || UNAUDITED_RESOURCES.includes(resource)) {
      return next.handle();
    }
    const request = {
      administratorId: administrator.id,
      action: context.getHandler().name,
      resource,
      routePattern: routeOptions.url,
      params,
    };
    return of(await this.auditLogService.recordAction(request, () => lastValueFrom(next.handle())));
  }
}
