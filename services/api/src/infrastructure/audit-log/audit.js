import {
  applyDecorators,
  Dependencies,
  Injectable,
  SetMetadata,
  UseInterceptors,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiExtension } from '@nestjs/swagger';
import { lastValueFrom, of } from 'rxjs';
import { hashText } from '../common/tokens.js';
import { AuditLogService } from './audit-log.service.js';

/**
 * @typedef {object} AuditSubject What a route changes. Without `tableName`, it is no single row.
 * @property {string} resource The area by which the log is filtered.
 * @property {string} [tableName]
 * @property {string} [nameSql] Selects the row's name, which must not be personal data.
 * @property {boolean} [hasPersonalData] Whether changed texts are logged without their values.
 * @property {boolean} [isSingleton] Whether the table has one row, and needs no `key`.
 * @property {{parameterName, columnName, schema}} [key] Defaults to the UUID `id` of route and table.
 */

const AUDIT_DECLARATION = Symbol('AUDIT_DECLARATION');

/** Identifies a request and its retries. Returns null without an `Idempotency-Key` header. */
function hashAttempt({ administrator, headers, method, url, body }) {
  const key = headers['idempotency-key'];
  return key ? hashText(JSON.stringify([administrator.id, key, method, url, body])) : null;
}

@Injectable()
@Dependencies(Reflector, AuditLogService)
class AuditInterceptor {
  constructor(reflector, auditLogService) {
    this.reflector = reflector;
    this.auditLogService = auditLogService;
  }

  async intercept(context, next) {
    const request = context.switchToHttp().getRequest();
    // Only staff requests are audited. The import history records those with an import key.
    if (request.importKey) {
      return next.handle();
    }
    const auditedRequest = {
      ...this.reflector.get(AUDIT_DECLARATION, context.getHandler()),
      administratorId: request.administrator.id,
      params: request.params,
      attemptHash: hashAttempt(request),
    };
    return of(
      await this.auditLogService.recordAction(auditedRequest, () => lastValueFrom(next.handle())),
    );
  }
}

/**
 * Writes an audit entry for each call of a back-office route.
 * @param {string} action Stored in the entry, so it must not change between releases.
 * @param {AuditSubject} subject
 */
export function Audit(action, subject) {
  return applyDecorators(
    SetMetadata(AUDIT_DECLARATION, { action, subject }),
    ApiExtension('x-audit-action', action),
    UseInterceptors(AuditInterceptor),
  );
}
