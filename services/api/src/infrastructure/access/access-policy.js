import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth, ApiExtension } from '@nestjs/swagger';

export const ACCESS_POLICY = Symbol('ACCESS_POLICY');

function AccessPolicy(policy) {
  return applyDecorators(
    SetMetadata(ACCESS_POLICY, policy),
    ApiExtension('x-access-policy', policy),
  );
}

export function AllowAnonymous() {
  return AccessPolicy({ audience: 'anonymous' });
}

export function RequireRole(...roles) {
  return applyDecorators(AccessPolicy({ audience: 'user', roles }), ApiBearerAuth());
}

/** Admits back-office staff with one of `roles`, and administrators. */
export function RequireStaffRole(...roles) {
  return applyDecorators(
    AccessPolicy({ audience: 'administrator', roles: ['administrator', ...roles] }),
    ApiBearerAuth(),
  );
}

export function RequireAdministrator() {
  return RequireStaffRole();
}

/** As `RequireStaffRole('editor')`. With a key, the request has `importKey`, not `administrator`. */
export function RequireEditorOrImportKey() {
  const roles = ['administrator', 'editor'];
  return applyDecorators(
    AccessPolicy({ audience: 'administrator', roles, acceptsImportKey: true }),
    ApiBearerAuth(),
  );
}

export function RequireWebsiteKey() {
  return applyDecorators(AccessPolicy({ audience: 'website' }), ApiBearerAuth());
}

export function readBearerToken(request) {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Binds `{id, companyId, role, name, email, language, active}`. */
export const CurrentUser = createParamDecorator(
  (data, context) => context.switchToHttp().getRequest().user,
);

/** Binds `{id, name, email, role}`. */
export const CurrentAdministrator = createParamDecorator(
  (data, context) => context.switchToHttp().getRequest().administrator,
);

export const BearerToken = createParamDecorator((data, context) =>
  readBearerToken(context.switchToHttp().getRequest()),
);
