import { Bind, Body, Controller, Dependencies, Param, Patch } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { USER_SUBJECT } from '../users/users.audit.js';
import { userSchema } from '../users/users.schemas.js';
import { roleChangeSchema } from './memberships.schemas.js';
import { MembershipsService } from './memberships.service.js';

const MEMBER_SUBJECT = {
  ...USER_SUBJECT,
  resource: 'companies',
  key: { parameterName: 'userId', columnName: 'id', schema: idSchema },
};

@Controller('admin/companies/:id/users')
@Dependencies(MembershipsService)
export class AdminMembershipsController {
  constructor(membershipsService) {
    this.membershipsService = membershipsService;
  }

  @Patch(':userId')
  @RequireStaffRole('service')
  @Audit('changeRole', MEMBER_SUBJECT)
  @ResponseSchema(200, userSchema)
  @Bind(
    Param('id', { schema: idSchema }),
    Param('userId', { schema: idSchema }),
    Body({ schema: roleChangeSchema }),
  )
  changeRole(companyId, userId, { role }) {
    return this.membershipsService.changeRoleAsAdministrator(companyId, userId, role);
  }
}
