import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { adminUserListQuerySchema, adminUserListSchema } from './admin-users.schemas.js';
import { UsersService } from './users.service.js';

@Controller('admin/users')
@Dependencies(UsersService)
export class AdminUsersController {
  constructor(usersService) {
    this.usersService = usersService;
  }

  @Get()
  @RequireStaffRole('service')
  @ResponseSchema(200, adminUserListSchema)
  @Bind(Query({ schema: adminUserListQuerySchema }))
  listUsers(query) {
    return this.usersService.listUsers(query);
  }
}
