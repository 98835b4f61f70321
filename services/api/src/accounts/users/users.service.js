import { Dependencies, Injectable } from '@nestjs/common';
import { UnauthenticatedError } from '../../infrastructure/common/errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { AdminUsersRepository } from './admin-users.repository.js';
import { UsersRepository } from './users.repository.js';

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
}
