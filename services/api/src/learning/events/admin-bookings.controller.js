import { Bind, Body, Controller, Dependencies, Get, Param, Patch, Query } from '@nestjs/common';
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { FileResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { AttendanceService } from './attendance.service.js';
import {
  adminBookingListQuerySchema,
  adminBookingListSchema,
  adminBookingSchema,
  bookingChangesSchema,
  bookingExportQuerySchema,
} from './bookings.schemas.js';

@Controller('admin/bookings')
@Dependencies(AttendanceService)
export class AdminBookingsController {
  constructor(attendanceService) {
    this.attendanceService = attendanceService;
  }

  @Get()
  @RequireAdministrator()
  @ResponseSchema(200, adminBookingListSchema)
  @Bind(Query({ schema: adminBookingListQuerySchema }))
  listBookings(query) {
    return this.attendanceService.listBookings(query);
  }

  @Get('export')
  @RequireAdministrator()
  @FileResponse('text/csv')
  @Bind(Query({ schema: bookingExportQuerySchema }))
  exportParticipants({ eventId }) {
    return this.attendanceService.exportParticipants(eventId);
  }

  @Get(':id')
  @RequireAdministrator()
  @ResponseSchema(200, adminBookingSchema)
  @Bind(Param('id', { schema: idSchema }))
  getBooking(bookingId) {
    return this.attendanceService.getBooking(bookingId);
  }

  @Patch(':id')
  @RequireAdministrator()
  @ResponseSchema(200, adminBookingSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: bookingChangesSchema }))
  changeBookingState(bookingId, { state }) {
    return this.attendanceService.changeBookingState(bookingId, state);
  }
}
