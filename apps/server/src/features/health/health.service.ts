import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database';
import { HealthRepository } from './health.repository';

@Injectable()
export class HealthService {
  constructor(
    private readonly database: Database,
    private readonly health: HealthRepository
  ) {}

  requireHealthy(): Promise<void> {
    return this.health.ping(this.database);
  }
}
