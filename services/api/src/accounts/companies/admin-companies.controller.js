import { Bind, Body, Controller, Dependencies, Get, Param, Post, Query } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { FileResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { XLSX_CONTENT_TYPE } from '../../infrastructure/spreadsheets/xlsx-writer.js';
import {
  adminCompanyListQuerySchema,
  adminCompanyListSchema,
  adminCompanySchema,
  companyFilterSchema,
  pendingCompanyListQuerySchema,
  pendingCompanyListSchema,
  verificationInputSchema,
} from './admin-companies.schemas.js';
import { AdminCompaniesService } from './admin-companies.service.js';
import { COMPANY_SUBJECT } from './companies.audit.js';
import { CompanyVerificationService } from './company-verification.service.js';

@Controller('admin/companies')
@Dependencies(AdminCompaniesService, CompanyVerificationService)
export class AdminCompaniesController {
  constructor(adminCompaniesService, verificationService) {
    this.adminCompaniesService = adminCompaniesService;
    this.verificationService = verificationService;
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
  @FileResponse(XLSX_CONTENT_TYPE)
  @Bind(Query({ schema: companyFilterSchema }))
  exportCompanies(filter) {
    return this.adminCompaniesService.exportCompanies(filter);
  }

  @Get('pending-verification')
  @RequireStaffRole('service')
  @ResponseSchema(200, pendingCompanyListSchema)
  @Bind(Query({ schema: pendingCompanyListQuerySchema }))
  listPendingCompanies(query) {
    return this.adminCompaniesService.listPendingCompanies(query);
  }

  @Get(':id')
  @RequireStaffRole('service')
  @ResponseSchema(200, adminCompanySchema)
  @Bind(Param('id', { schema: idSchema }))
  getCompany(companyId) {
    return this.adminCompaniesService.getCompany(companyId);
  }

  @Post(':id/verify')
  @RequireStaffRole('service')
  @Audit('verifyCompany', COMPANY_SUBJECT)
  @ResponseSchema(200, adminCompanySchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: verificationInputSchema }))
  verifyCompany(companyId, checkedLocation) {
    return this.verificationService.verifyCompany(companyId, checkedLocation);
  }

  @Post(':id/suspend')
  @RequireStaffRole('service')
  @Audit('suspendCompany', COMPANY_SUBJECT)
  @ResponseSchema(200, adminCompanySchema)
  @Bind(Param('id', { schema: idSchema }))
  suspendCompany(companyId) {
    return this.verificationService.suspendCompany(companyId);
  }

  @Post(':id/reinstate')
  @RequireStaffRole('service')
  @Audit('reinstateCompany', COMPANY_SUBJECT)
  @ResponseSchema(200, adminCompanySchema)
  @Bind(Param('id', { schema: idSchema }))
  reinstateCompany(companyId) {
    return this.verificationService.reinstateCompany(companyId);
  }
}
