import { Dependencies, Injectable } from '@nestjs/common';
import { OffersService } from '../../after-sales/customer-requests/offers.service.js';
import { WarrantiesService } from '../../after-sales/warranties/warranties.service.js';
import { MAX_PAGE_SIZE } from '../../infrastructure/common/pagination.js';
import { CertificationsService } from '../../learning/certifications/certifications.service.js';
import { EventsService } from '../../learning/events/events.service.js';
import { QuizzesService } from '../../learning/quizzes/quizzes.service.js';
import { SurveysService } from '../../learning/surveys/surveys.service.js';
import { RewardsService } from '../../loyalty/rewards/rewards.service.js';
import { StatusService } from '../../loyalty/status/status.service.js';

const REWARD_COUNT = 6;
const CERTIFICATION_COUNT = 3;

/** Collects what the app's Program tab shows, so that the tab waits for one request. */
@Injectable()
@Dependencies(
  CertificationsService,
  EventsService,
  OffersService,
  QuizzesService,
  RewardsService,
  StatusService,
  SurveysService,
  WarrantiesService,
)
export class OverviewService {
  constructor(
    certificationsService,
    eventsService,
    offersService,
    quizzesService,
    rewardsService,
    statusService,
    surveysService,
    warrantiesService,
  ) {
    this.certificationsService = certificationsService;
    this.eventsService = eventsService;
    this.offersService = offersService;
    this.quizzesService = quizzesService;
    this.rewardsService = rewardsService;
    this.statusService = statusService;
    this.surveysService = surveysService;
    this.warrantiesService = warrantiesService;
  }

  async getOverview(user) {
    const [loyalty, learning, benefitCounts] = await Promise.all([
      this.getLoyaltyOverview(user.companyId),
      this.getLearningOverview(user),
      user.role === 'owner' ? this.countBenefits(user.companyId) : null,
    ]);
    return { ...loyalty, ...learning, benefitCounts };
  }

  async getLoyaltyOverview(companyId) {
    const statusSummary = await this.statusService.getStatusSummary(companyId);
    const rewards = await this.rewardsService.listRewardsNearBalance(statusSummary, REWARD_COUNT);
    return { statusSummary, rewards };
  }

  async getLearningOverview(user) {
    const [nextQuiz, nextSurvey, nextEvent, certifications] = await Promise.all([
      this.quizzesService.findNextQuiz(user),
      this.surveysService.findNextSurvey(user),
      this.eventsService.findNextBookableEvent(user),
      this.certificationsService.listProductLinesAppliedFirst(user.id, CERTIFICATION_COUNT),
    ]);
    return { nextQuiz, nextSurvey, nextEvent, certifications };
  }

  async countBenefits(companyId) {
    const [warranties, offers] = await Promise.all([
      this.warrantiesService.listWarranties(companyId, { limit: 1 }),
      this.offersService.listOffers(companyId, { limit: MAX_PAGE_SIZE, state: 'offered' }),
    ]);
    return {
      warrantyYearlyLimit: warranties.yearlyLimit,
      remainingWarrantyCount: warranties.remainingCount,
      openRequestCount: offers.items.length,
    };
  }
}
