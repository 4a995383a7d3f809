import type { Language } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import { join } from 'node:path';
import { Config } from '#config/config';
import { Database } from '#database/database';
import { EducationRepository } from '#features/library/education.repository';
import { ProgressRepository } from '#features/readings/progress/progress.repository';
import { ResponsesRepository } from '#features/today/responses/responses.repository';
import { TaskUsesRepository } from '#features/today/tasks/taskUses.repository';
import { PhotoFilesService } from '#features/updates/photos/photoFiles.service';
import { AlertsRepository } from '#features/worklist/alerts/alerts.repository';
import { ContactNotesRepository } from '#features/worklist/contactNotes/contactNotes.repository';
import { Clock } from '#services/clock';
import { Logger } from '#services/logger';
import type { Episode } from '../episodes.repository';
import { drawLetterhead, drawLogo } from '../paper/letterhead';
import { Paper } from '../paper/paper';
import { withoutNotes, writeAlerts } from './alertSection';
import { writeAppointments } from './appointmentSection';
import { writeAsNeeded } from './asNeededSection';
import { writeKeyMeasures, writeReadings, writeScores } from './chartSections';
import { writeContactNotes } from './contactSection';
import { writeEducation } from './educationSection';
import { writeHistory } from './historySection';
import { writeOverview } from './overviewSection';
import { writeOwnPlan } from './ownPlanSection';
import { PRINTED_PHOTOS, writePhotos, type PrintedPhoto } from './photoSection';
import { writeAdherence, writeStages } from './planSections';
import { writeTimePoints, writeUncounted, writeWrittenAnswers } from './responseSections';
import { SummaryRepository, type SentPhoto } from './summary.repository';
import { writeTaskNotes } from './taskNoteSection';
import { wordingFor } from './wording';

/** A summary is made in memory, so it holds the latest so many of each. */
const MOST_PRINTED = { notes: 500, responses: 1000, uses: 5000 };

@Injectable()
export class SummaryService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly logger: Logger,
    private readonly alerts: AlertsRepository,
    private readonly contacts: ContactNotesRepository,
    private readonly education: EducationRepository,
    private readonly photoFiles: PhotoFilesService,
    private readonly progress: ProgressRepository,
    private readonly responses: ResponsesRepository,
    private readonly summaries: SummaryRepository,
    private readonly uses: TaskUsesRepository
  ) {}

  async write(episode: Episode, readerId: string, language: Language): Promise<Buffer> {
    const { enrolmentId, patient, provider } = episode;
    const reader = await this.summaries.reader(this.database, readerId);
    const days = await this.summaries.settledByDay(this.database, enrolmentId);
    const tasks = await this.summaries.settledTasks(this.database, episode);
    const uses = await this.uses.latest(this.database, episode, MOST_PRINTED.uses);
    const alerts = await this.alerts.oldestFirst(this.database, episode);
    const contacts =
      episode.role === 'staff' ? await this.contacts.oldestFirst(this.database, episode) : [];
    const notes = await this.summaries.latestTaskNotes(this.database, episode, MOST_PRINTED.notes);
    const photos = await this.summaries.photos(this.database, enrolmentId);
    const responses = await this.responses.latest(this.database, episode, MOST_PRINTED.responses);
    const progress = await this.progress.dayByDay(this.database, episode);
    const education = await this.education.list(this.database, episode);

    const wording = wordingFor(episode, language, reader.units);
    const { words } = wording;
    const now = this.clock.now();
    const paper = new Paper({ title: words.title, language, now, provider });

    await this.addLogo(paper, provider.logoFile);
    drawLetterhead(paper, {
      sender: provider.name,
      title: words.title,
      caption: words.madeBy(reader.name, wording.dateTime(now.toISOString()), wording.timeZone),
    });
    writeOverview(paper, wording, { episode, tasks, alerts, education });
    await writeKeyMeasures(paper, wording, progress);
    await writeOwnPlan(paper, wording, episode);
    await writeStages(paper, wording, episode, days);
    await writeAlerts(
      paper,
      wording,
      episode.role === 'patient' ? alerts.map(withoutNotes) : alerts
    );
    await writeContactNotes(paper, wording, contacts);
    await writeScores(paper, wording, progress);
    await writeTimePoints(paper, wording, progress);
    await writeUncounted(paper, wording, responses);
    await writeWrittenAnswers(paper, wording, responses);
    if (responses.length === MOST_PRINTED.responses) {
      paper.note(words.onlyLatest.responses(responses.length));
    }
    await writeReadings(paper, wording, progress);
    await writeAdherence(paper, wording, tasks);
    await writeAsNeeded(paper, wording, uses);
    if (uses.length === MOST_PRINTED.uses) paper.note(words.onlyLatest.uses(uses.length));
    await writeTaskNotes(paper, wording, notes);
    if (notes.length === MOST_PRINTED.notes) paper.note(words.onlyLatest.notes(notes.length));
    writePhotos(paper, wording, await this.latestToPrint(photos), photos.length);
    await writeAppointments(paper, wording, episode);
    await writeEducation(paper, wording, education);
    await writeHistory(paper, wording, episode);

    const identity = words.identity(patient.name, wording.date(patient.dateOfBirth));
    return paper.finish({
      identity: [identity, patient.recordNumber].filter(Boolean).join(' · '),
      numbering: words.page,
      misprintWarning: words.misprintWarning,
    });
  }

  /** One after another, so that an upload never waits for more than one of them. */
  private async latestToPrint(photos: SentPhoto[]): Promise<PrintedPhoto[]> {
    const printed: PrintedPhoto[] = [];
    for (const photo of photos.slice(-PRINTED_PHOTOS.most)) {
      const jpeg = await this.photoFiles.readForExport(photo.fileName, PRINTED_PHOTOS.longestSide);
      printed.push({ ...photo, jpeg });
    }
    return printed;
  }

  /** The provider's name and colour still head a summary whose logo has gone from the disk. */
  private async addLogo(paper: Paper, logoFile: string | null): Promise<void> {
    if (!logoFile) return;
    try {
      await drawLogo(paper, join(this.config.mediaDir, 'logos', logoFile));
    } catch (error) {
      this.logger.error('The logo was left out of an episode summary', error);
    }
  }
}
