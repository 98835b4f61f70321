import { Dependencies, Injectable } from '@nestjs/common';
import { UnauthenticatedError } from '../../infrastructure/common/errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { AdminUsersRepository } from './admin-users.repository.js';
import { UsersRepository } from './users.repository.js';

/** A method that changes a membership needs the lock of `CompaniesService.getCompanyForUpdate`. */
@Injectable()
@Dependencies(Database, AdminUsersRepository, UsersRepository)
export class UsersService {
  constructor(database, adminUsersRepository, usersRepository) {
    this.database = database;
    this.adminUsersRepository = adminUsersRepository;
    this.usersRepository = usersRepository;
  }

  async updateProfile(userId, changes) {
    const user = await this.usersRepository.updateProfile(this.database, userId, changes);
    if (!user) {
      throw new UnauthenticatedError();
    }
    return user;
  }

  listUsers(query) {
    return this.adminUsersRepository.listUsers(this.database, query);
  }

  findUser(executor, userId) {
    return this.usersRepository.findUser(executor, userId);
  }

  findUserByEmail(executor, email) {
    return this.usersRepository.findUserByEmail(executor, email);
  }

  findActiveCompanyUser(executor, companyId, userId) {
    return this.usersRepository.findActiveCompanyUser(executor, companyId, userId);
  }

  listActiveUsers(executor, companyId, query) {
    return this.usersRepository.listActiveUsers(executor, companyId, query);
  }

  countActiveOwners(executor, companyId) {
    return this.usersRepository.countActiveOwners(executor, companyId);
  }

  insertOrReactivateUser(transaction, user, createdAt) {
    return this.usersRepository.insertOrReactivateUser(transaction, user, createdAt);
  }

  updateRole(transaction, userId, role) {
    return this.usersRepository.updateRole(transaction, userId, role);
  }

  deactivateUser(transaction, companyId, userId) {
    return this.usersRepository.deactivateUser(transaction, companyId, userId);
  }

  deactivateCompanyUsers(transaction, companyId) {
    return this.usersRepository.deactivateCompanyUsers(transaction, companyId);
  }

  markDeletionRequested(transaction, userId, requestedAt) {
    return this.usersRepository.markDeletionRequested(transaction, userId, requestedAt);
  }

  deleteUser(transaction, userId) {
    return this.usersRepository.deleteUser(transaction, userId);
  }
}
