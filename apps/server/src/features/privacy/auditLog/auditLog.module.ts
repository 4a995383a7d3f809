import { Module } from '@nestjs/common';
import { SpacesModule } from '#features/spaces/spaces.module';
import { AuditLogController } from './auditLog.controller';
import { AuditLogRepository } from './auditLog.repository';
import { AuditLogService } from './auditLog.service';

@Module({
  imports: [SpacesModule],
  controllers: [AuditLogController],
  providers: [AuditLogRepository, AuditLogService],
})
export class AuditLogModule {}
