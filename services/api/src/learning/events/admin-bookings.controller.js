import { Bind, Body, Controller, Dependencies, Get, Param, Patch, Query } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { FileResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { XLSX_CONTENT_TYPE } from '../../infrastructure/spreadsheets/xlsx-writer.js';
import { AttendanceService } from './attendance.service.js';
import {
  adminBookingListQuerySchema,
  adminBookingListSchema,
  adminBookingSchema,
  bookingChangesSchema,
  bookingExportQuerySchema,
} from './bookings.schemas.js';

const BOOKING_SUBJECT = {
  resource: 'bookings',
  tableName: 'bookings',
  nameSql: '(SELECT title FROM events WHERE id = event_id)',
  hasPersonalData: true,
};

@Controller('admin/bookings')
@Dependencies(AttendanceService)
export class AdminBookingsController {
  constructor(attendanceService) {
    this.attendanceService = attendanceService;
  }

  @Get()
  @RequireStaffRole('service')
  @ResponseSchema(200, adminBookingListSchema)
  @Bind(Query({ schema: adminBookingListQuerySchema }))
  listBookings(query) {
    return this.attendanceService.listBookings(query);
  }

  @Get('export')
  @RequireStaffRole('service')
  @FileResponse(XLSX_CONTENT_TYPE)
  @Bind(Query({ schema: bookingExportQuerySchema }))
  exportParticipants({ eventId }) {
    return this.attendanceService.exportParticipants(eventId);
  }

  @Get(':id')
  @RequireStaffRole('service')
  @ResponseSchema(200, adminBookingSchema)
  @Bind(Param('id', { schema: idSchema }))
  getBooking(bookingId) {
    return this.attendanceService.getBooking(bookingId);
  }

  @Patch(':id')
  @RequireStaffRole('service')
  @Audit('changeBookingState', BOOKING_SUBJECT)
  @ResponseSchema(200, adminBookingSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: bookingChangesSchema }))
  changeBookingState(bookingId, { state }) {
    return this.attendanceService.changeBookingState(bookingId, state);
  }
}
