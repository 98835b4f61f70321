import { Dependencies, Injectable } from '@nestjs/common';
import { subDays } from 'date-fns';
import { OffersService } from '../../after-sales/customer-requests/offers.service.js';
import { ProjectWarrantiesService } from '../../after-sales/projects/project-warranties.service.js';
import { Clock } from '../../infrastructure/common/clock.js';
import { MAX_PAGE_SIZE } from '../../infrastructure/common/pagination.js';
import { Database } from '../../infrastructure/database/database.js';
import { ToDoRepository } from './to-do.repository.js';

// A notice stays listed after it was read, since visiting the affected customers takes time.
const SAFETY_NOTICE_DAYS = 30;

@Injectable()
@Dependencies(Clock, Database, OffersService, ProjectWarrantiesService, ToDoRepository)
export class ToDoService {
  constructor(clock, database, offersService, projectWarrantiesService, toDoRepository) {
    this.clock = clock;
    this.database = database;
    this.offersService = offersService;
    this.projectWarrantiesService = projectWarrantiesService;
    this.toDoRepository = toDoRepository;
  }

  /** Returns what `toDoSchema` describes. */
  async getToDo({ id: userId, companyId, role }) {
    const isOwner = role === 'owner';
    const noticeCutoffTime = subDays(this.clock.getCurrentTime(), SAFETY_NOTICE_DAYS);
    const [safetyNotices, customerRequests, lapsingWarranties, ticketReplies] = await Promise.all([
      this.toDoRepository.listSafetyNotices(this.database, userId, noticeCutoffTime),
      isOwner ? this.listOpenRequests(companyId) : [],
      isOwner ? this.projectWarrantiesService.listLapsingProjects(companyId) : [],
      this.toDoRepository.listTicketsWithUnreadReply(this.database, userId),
    ]);
    return { safetyNotices, customerRequests, lapsingWarranties, ticketReplies };
  }

  /** Returns the open offers in ascending order of expiry. */
  async listOpenRequests(companyId) {
    const { items } = await this.offersService.listOffers(companyId, {
      state: 'offered',
      limit: MAX_PAGE_SIZE,
    });
    return items.toReversed();
  }
}
