import { Dependencies, Injectable } from '@nestjs/common';
import { lastValueFrom, of } from 'rxjs';
import { AuditLogService } from './audit-log.service.js';

const READING_METHODS = ['GET', 'HEAD'];

/** Records each change of an administrator. `RequireAdministrator` applies it. */
@Injectable()
@Dependencies(AuditLogService)
export class AuditInterceptor {
  constructor(auditLogService) {
    this.auditLogService = auditLogService;
  }

  async intercept(context, next) {
    const { method, routeOptions, params, administrator } = context.switchToHttp().getRequest();
    if (READING_METHODS.includes(method) || routeOptions.url.startsWith('/admin/auth/')) {
      return next.handle();
    }
    const request = {
      administratorId: administrator.id,
      action: context.getHandler().name,
      routePattern: routeOptions.url,
      params,
    };
    return of(await this.auditLogService.recordAction(request, () => lastValueFrom(next.handle())));
  }
}
