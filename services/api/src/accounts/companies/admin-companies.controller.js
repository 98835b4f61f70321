import { Bind, Controller, Dependencies, Get, Param, Query } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { FileResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import {
  adminCompanyListQuerySchema,
  adminCompanyListSchema,
  adminCompanySchema,
  companyFilterSchema,
} from './admin-companies.schemas.js';
import { AdminCompaniesService } from './admin-companies.service.js';

@Controller('admin/companies')
@Dependencies(AdminCompaniesService)
export class AdminCompaniesController {
  constructor(adminCompaniesService) {
    this.adminCompaniesService = adminCompaniesService;
  }

  @Get()
  @RequireStaffRole('service')
  @ResponseSchema(200, adminCompanyListSchema)
  @Bind(Query({ schema: adminCompanyListQuerySchema }))
  listCompanies(query) {
    return this.adminCompaniesService.listCompanies(query);
  }

  @Get('export')
  @RequireStaffRole('service')
  @FileResponse('text/csv')
  @Bind(Query({ schema: companyFilterSchema }))
  exportCompanies(filter) {
    return this.adminCompaniesService.exportCompanies(filter);
  }

  @Get(':id')
  @RequireStaffRole('service')
  @ResponseSchema(200, adminCompanySchema)
  @Bind(Param('id', { schema: idSchema }))
  getCompany(companyId) {
    return this.adminCompaniesService.getCompany(companyId);
  }
}
