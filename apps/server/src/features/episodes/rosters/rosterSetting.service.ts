import type { Colleague } from '@mendalong/shared/contracts/colleagues';
import type { RosterColumn } from '@mendalong/shared/contracts/rosters';
import type { Translated } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { notFound } from '#errors/reasons';
import { Refusal } from '#errors/refusal';
import { MessagingService } from '#features/notifications/messaging/messaging.service';
import { PathwaysRepository } from '#features/pathways/pathways.repository';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { ColleaguesRepository } from '#features/people/colleagues/colleagues.repository';
import { ProvidersRepository } from '#features/people/providers/providers.repository';
import { Clock } from '#services/clock';

/** One of the pathway's options or targets. */
export interface PathwayColumn {
  column: NonNullable<RosterColumn>;
  label: Translated;
}

/** What a roster's cells are read against. */
export interface RosterSetting {
  today: string;
  country: string;
  offersSms: boolean;
  colleagues: Colleague[];
  pathwayColumns: PathwayColumn[];
}

@Injectable()
export class RosterSettingService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly colleagues: ColleaguesRepository,
    private readonly messaging: MessagingService,
    private readonly pathways: PathwaysRepository,
    private readonly providers: ProvidersRepository,
    private readonly versions: VersionsRepository
  ) {}

  async load({ providerId }: SignedInUser, pathwayId: string): Promise<RosterSetting> {
    const versionId = await this.pathways.versionOnOffer(this.database, providerId, pathwayId);
    if (!versionId) throw new Refusal(notFound);
    const country = await this.providers.country(this.database, providerId);
    return {
      today: await this.providers.today(this.database, providerId, this.clock.now()),
      country,
      offersSms: this.messaging.offersSms,
      colleagues: await this.colleagues.list(this.database, providerId),
      pathwayColumns: await this.columnsOf(versionId),
    };
  }

  private async columnsOf(versionId: string): Promise<PathwayColumn[]> {
    const english = await this.versions.getFor(this.database, { versionId, language: 'en' });
    const spanish = await this.versions.getFor(this.database, { versionId, language: 'es' });
    const inSpanish = [...(spanish.options ?? []), ...(spanish.targets ?? [])];
    const labelOf = ({ id, label }: { id: string; label: string }): Translated => ({
      en: label,
      es: inSpanish.find((item) => item.id === id)?.label ?? label,
    });
    const options = (english.options ?? []).map((option): PathwayColumn => ({
      column: { kind: 'option', optionId: option.id },
      label: labelOf(option),
    }));
    const targets = (english.targets ?? []).map((target): PathwayColumn => ({
      column: { kind: 'target', field: target.field },
      label: labelOf(target),
    }));
    return [...options, ...targets];
  }
}
