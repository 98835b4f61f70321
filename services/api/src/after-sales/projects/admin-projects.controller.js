import { Bind, Controller, Dependencies, Get, Param, Post, Query } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { AdminProjectsService } from './admin-projects.service.js';
import {
  adminProjectListQuerySchema,
  adminProjectListSchema,
  adminProjectSchema,
} from './projects.schemas.js';

const PROJECT_SUBJECT = {
  resource: 'projects',
  tableName: 'projects',
  nameSql: '(SELECT name FROM companies WHERE companies.id = company_id)',
  hasPersonalData: true,
};

@Controller('admin/projects')
@Dependencies(AdminProjectsService)
export class AdminProjectsController {
  constructor(projectsService) {
    this.projectsService = projectsService;
  }

  @Get()
  @RequireStaffRole('service')
  @ResponseSchema(200, adminProjectListSchema)
  @Bind(Query({ schema: adminProjectListQuerySchema }))
  listProjects(query) {
    return this.projectsService.listProjects(query);
  }

  @Get(':id')
  @RequireStaffRole('service')
  @ResponseSchema(200, adminProjectSchema)
  @Bind(Param('id', { schema: idSchema }))
  getProject(projectId) {
    return this.projectsService.getProject(projectId);
  }

  @Post(':id/erase-consumer')
  @RequireStaffRole('service')
  @Audit('eraseConsumer', PROJECT_SUBJECT)
  @ResponseSchema(200, adminProjectSchema)
  @Bind(Param('id', { schema: idSchema }))
  eraseConsumer(projectId) {
    return this.projectsService.eraseProjectConsumer(projectId);
  }
}
