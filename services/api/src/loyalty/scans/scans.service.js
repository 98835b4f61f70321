import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { requireFound } from '../../infrastructure/common/errors.js';
import { createPage } from '../../infrastructure/common/pagination.js';
import { CompaniesService } from '../../accounts/companies/companies.service.js';
import { Database } from '../../infrastructure/database/database.js';
import { PointsLedgerService } from '../points/points-ledger.service.js';
import { ProductsService } from '../../catalog/products/products.service.js';
import { ScansRepository } from './scans.repository.js';

const POINTS_PER_SCAN = 1;
const MAX_DAILY_SCAN_POINTS = 20;

function createResult({ id, errorCode }, storedScans) {
  if (errorCode) {
    return { id, materialNumber: null, pointsAwarded: 0, errorCode };
  }
  const scan = storedScans.find((storedScan) => storedScan.id === id);
  const { materialNumber, pointsAwarded, isDeleted } = scan;
  return { id, materialNumber, pointsAwarded, scan: isDeleted ? undefined : scan };
}

@Injectable()
@Dependencies(
  Clock,
  Database,
  CompaniesService,
  PointsLedgerService,
  ProductsService,
  ScansRepository,
)
export class ScansService {
  constructor(
    clock,
    database,
    companiesService,
    pointsLedgerService,
    productsService,
    scansRepository,
  ) {
    this.clock = clock;
    this.database = database;
    this.companiesService = companiesService;
    this.pointsLedgerService = pointsLedgerService;
    this.productsService = productsService;
    this.scansRepository = scansRepository;
  }

  /**
   * Returns one result per item, in order. A repeated ID earns no further point, but can add the
   * user's choice of product or a serial that the camera read late.
   */
  async recordScans(user, items) {
    const validItems = items.filter((item) => !item.errorCode);
    const scans = await this.matchScans(validItems);
    const scanIds = scans.map((scan) => scan.id);

    const storedScans = await this.database.runInTransaction(async (transaction) => {
      await this.companiesService.getMembershipForUpdate(transaction, user);
      const repeatedScans = await this.scansRepository.findScans(transaction, user.id, scanIds);
      const newScans = scans.filter(
        ({ id }, index) =>
          scanIds.indexOf(id) === index && !repeatedScans.some((scan) => scan.id === id),
      );
      await this.insertScansWithPoints(transaction, user, newScans);
      if (repeatedScans.length > 0) {
        await this.scansRepository.refineScans(transaction, user.id, scans);
      }
      return this.scansRepository.findScans(transaction, user.id, scanIds);
    });
    return { items: items.map((item) => createResult(item, storedScans)) };
  }

  /** Adds the `productId` and `serial` of the catalog's match, which are null without one. */
  async matchScans(items) {
    const matches = await this.productsService.findMatches(this.database, items);
    return items.map(({ id, code, gtin, serial, at, materialNumber }, index) => ({
      id,
      code,
      at,
      materialNumber,
      gtin: gtin?.padStart(14, '0'),
      scannedSerial: serial,
      ...matches[index],
    }));
  }

  /** The caller's lock on the company keeps concurrent requests within the daily cap. */
  async insertScansWithPoints(transaction, { id: userId, companyId }, scans) {
    const receivedAt = this.clock.getCurrentTime();
    const receivedOn = this.clock.getCurrentDate();
    const dailyPoints = await this.scansRepository.sumDailyPoints(transaction, userId, receivedOn);
    const rewardedScans = scans
      .filter((scan) => scan.productId !== null)
      .slice(0, (MAX_DAILY_SCAN_POINTS - dailyPoints) / POINTS_PER_SCAN);

    await this.scansRepository.insertScans(
      transaction,
      userId,
      scans.map((scan) => ({
        ...scan,
        pointsAwarded: rewardedScans.includes(scan) ? POINTS_PER_SCAN : 0,
      })),
      { receivedAt, receivedOn },
    );
    await this.pointsLedgerService.addPointsEntry(transaction, {
      companyId,
      userId,
      source: 'scan',
      delta: rewardedScans.length * POINTS_PER_SCAN,
    });
  }

  /** Returns those of the stored scans whose product or serial has since entered the catalog. */
  async findLateMatches(storedScans) {
    const openScans = storedScans.filter(
      ({ product, serial, serialRecord }) => !product || (serial && !serialRecord),
    );
    if (openScans.length === 0) {
      return [];
    }
    const scans = await this.matchScans(
      openScans.map(({ id, code, gtin, serial }) => ({ id, code, gtin, serial })),
    );
    return scans.filter(({ productId, serial }, index) =>
      openScans[index].product ? serial : productId,
    );
  }

  /** Stores late matches, which earn no point, so that no catalog change has to read all scans. */
  async listScans(userId, query) {
    let rows = await this.scansRepository.listScans(this.database, userId, query);
    const lateMatches = await this.findLateMatches(rows);
    if (lateMatches.length > 0) {
      await this.scansRepository.refineScans(this.database, userId, lateMatches);
      rows = await this.scansRepository.listScans(this.database, userId, query);
    }
    return createPage(rows, query.limit, ({ at, id }) => ({ at, id }));
  }

  async deleteScan(userId, scanId) {
    const scan = await this.scansRepository.markScanDeleted(this.database, userId, scanId);
    requireFound(scan, `scanId ${scanId}`);
  }
}
