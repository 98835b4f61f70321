import { Bind, Body, Controller, Dependencies, Get, Param, Patch, Query } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import {
  adminCertificationListQuerySchema,
  adminCertificationListSchema,
  adminCertificationSchema,
  decisionInputSchema,
} from './certifications.schemas.js';
import { CertificationsService } from './certifications.service.js';
import { DecisionsService } from './decisions.service.js';

const CERTIFICATION_SUBJECT = {
  resource: 'certifications',
  tableName: 'certifications',
  nameSql: '(SELECT name FROM product_lines WHERE id = product_line_id)',
  hasPersonalData: true,
};

@Controller('admin/certifications')
@Dependencies(CertificationsService, DecisionsService)
export class AdminCertificationsController {
  constructor(certificationsService, decisionsService) {
    this.certificationsService = certificationsService;
    this.decisionsService = decisionsService;
  }

  @Get()
  @RequireStaffRole('service')
  @ResponseSchema(200, adminCertificationListSchema)
  @Bind(Query({ schema: adminCertificationListQuerySchema }))
  listCertifications(query) {
    return this.decisionsService.listCertifications(query);
  }

  @Get(':id')
  @RequireStaffRole('service')
  @ResponseSchema(200, adminCertificationSchema)
  @Bind(Param('id', { schema: idSchema }))
  getCertification(certificationId) {
    return this.certificationsService.getCertification(certificationId);
  }

  @Patch(':id')
  @RequireStaffRole('service')
  @Audit('decideApplication', CERTIFICATION_SUBJECT)
  @ResponseSchema(200, adminCertificationSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: decisionInputSchema }))
  decideApplication(certificationId, decision) {
    return this.decisionsService.decideApplication(certificationId, decision);
  }
}
