import type { QuestionLink, ScoreLink } from '@mendalong/shared/contracts/keyMeasures';
import type { Assessment } from '@mendalong/shared/contracts/pathways';
import { hasTotal } from '@mendalong/shared/rules/answers';
import { keyOfQuestion, keyOfScore } from '@mendalong/shared/rules/keyMeasureProblem';
import {
  answerScaleOf,
  isOnScale,
  type LinkedQuestion,
} from '@mendalong/shared/rules/keyQuestions';
import { scoreTitleOf } from '@mendalong/shared/rules/scoring';

// What a pathway's assessments offer as a key measure. Each has a key, which is what the form holds.

interface ScoreCandidate {
  key: string;
  title: string;
  link: ScoreLink;
}

export interface QuestionCandidate extends LinkedQuestion {
  key: string;
  link: QuestionLink;
}

export function scoreCandidates(assessments: Assessment[]): ScoreCandidate[] {
  return assessments.flatMap((assessment) => {
    const total: ScoreLink[] = hasTotal(assessment) ? [{ assessmentId: assessment.id }] : [];
    const scales = (assessment.scales ?? []).map(({ id }) => ({
      assessmentId: assessment.id,
      scaleId: id,
    }));
    return [...total, ...scales].map((link) => ({
      key: keyOfScore(link),
      title: scoreTitleOf(assessment, link.scaleId),
      link,
    }));
  });
}

/** Every question that is answered with a number. */
export function questionCandidates(assessments: Assessment[]): QuestionCandidate[] {
  return assessments.flatMap((assessment) =>
    assessment.questions
      .filter((question) => answerScaleOf(question) !== null)
      .map((question) => {
        const link = { assessmentId: assessment.id, questionId: question.id };
        return { key: keyOfQuestion(link), link, assessment, question };
      })
  );
}

export function sharesScale(one: QuestionCandidate, other: QuestionCandidate): boolean {
  const scale = answerScaleOf(one.question);
  return scale !== null && isOnScale(other.question, scale);
}

/** Whether both have the same words and the same scale. */
export function isSameQuestion(one: QuestionCandidate, other: QuestionCandidate): boolean {
  const isSameText = one.question.text.toLowerCase() === other.question.text.toLowerCase();
  return isSameText && sharesScale(one, other);
}
