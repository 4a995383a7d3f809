import type { ReadingField } from '../contracts/alertRules';
import type { MeasurementType, VitalSign } from '../contracts/measurements';
import type { Unit } from './units';

/** One number of a reading. Its figures are in the stored unit. */
interface Field {
  /** A kind with only one field gives it the name of its `type`. */
  field: string;
  /** The stored unit, and then any other that a user may choose. */
  units: readonly [Unit, ...Unit[]];
  /** What a new user starts with in the United States. */
  usUnit?: Unit;
  /** The lowest and highest values that can be stored. */
  min: number;
  max: number;
}

interface Kind {
  type: string;
  /** Each entry of a vital sign counts. Other kinds have one total a day: the latest entry, or the sum. */
  counted: 'each' | 'latest_of_day' | 'added_up';
  /** The first is a measurement's `value`. Only blood pressure has a second, which is its `value2`. */
  fields: readonly [Field, ...Field[]];
  /** Each raises a high alert. `rule` is part of an id that alerts store, so it must never change. */
  builtInLimits?: { rule: number; field: string; operator: 'gt' | 'lt'; threshold: number }[];
  /** The number of the built-in rule that alerts when a value outside the limits is reported. */
  outOfRangeRule?: number;
  /** The smallest step on a device's display. Imports that differ by less may be the same reading. */
  displayStep?: number;
  /** The category is `vital-signs` unless it is given. */
  fhir: {
    category?: string;
    loinc: [code: string, name: string];
    ucum: [name: string, code: string];
  };
  /** One of the Ionicons. */
  icon: string;
}

/**
 * Vital signs need `builtInLimits`, `outOfRangeRule` and `displayStep`, and other kinds have none.
 * The built-in limits of the pulse are the outer bands of NEWS2. The others are model-chosen.
 */
export const READING_KINDS = [
  {
    type: 'steps',
    counted: 'latest_of_day',
    fields: [{ field: 'steps', units: ['steps'], min: 0, max: 100_000 }],
    fhir: { category: 'activity', loinc: ['41950-7', 'Steps in a day'], ucum: ['steps/day', '/d'] },
    icon: 'footsteps-outline',
  },
  {
    type: 'sleep',
    counted: 'added_up',
    fields: [{ field: 'sleep', units: ['hours'], min: 0, max: 16 }],
    fhir: { category: 'activity', loinc: ['93832-4', 'Sleep duration'], ucum: ['hours', 'h'] },
    icon: 'moon-outline',
  },
  {
    type: 'heart_rate',
    counted: 'each',
    fields: [{ field: 'heart_rate', units: ['bpm'], min: 25, max: 250 }],
    builtInLimits: [
      { rule: 201, field: 'heart_rate', operator: 'lt', threshold: 41 },
      { rule: 202, field: 'heart_rate', operator: 'gt', threshold: 130 },
    ],
    outOfRangeRule: 101,
    displayStep: 1,
    fhir: { loinc: ['8867-4', 'Heart rate'], ucum: ['beats/minute', '/min'] },
    icon: 'heart-outline',
  },
  {
    type: 'blood_pressure',
    counted: 'each',
    fields: [
      { field: 'systolic', units: ['mmHg'], min: 60, max: 260 },
      { field: 'diastolic', units: ['mmHg'], min: 30, max: 160 },
    ],
    builtInLimits: [
      { rule: 203, field: 'systolic', operator: 'lt', threshold: 80 },
      { rule: 204, field: 'systolic', operator: 'gt', threshold: 180 },
      { rule: 205, field: 'diastolic', operator: 'gt', threshold: 120 },
    ],
    outOfRangeRule: 102,
    displayStep: 1,
    fhir: { loinc: ['85354-9', 'Blood pressure'], ucum: ['mmHg', 'mm[Hg]'] },
    icon: 'pulse-outline',
  },
  {
    type: 'weight',
    counted: 'each',
    fields: [{ field: 'weight', units: ['kg', 'lb'], usUnit: 'lb', min: 2, max: 400 }],
    builtInLimits: [],
    outOfRangeRule: 103,
    displayStep: 0.1,
    fhir: { loinc: ['29463-7', 'Body weight'], ucum: ['kg', 'kg'] },
    icon: 'scale-outline',
  },
  {
    type: 'glucose',
    counted: 'each',
    fields: [{ field: 'glucose', units: ['mg/dL', 'mmol/L'], min: 10, max: 900 }],
    builtInLimits: [
      { rule: 206, field: 'glucose', operator: 'lt', threshold: 54 },
      { rule: 207, field: 'glucose', operator: 'gt', threshold: 400 },
    ],
    outOfRangeRule: 104,
    displayStep: 1.8, // 0.1 mmol/L
    fhir: {
      category: 'laboratory',
      loinc: ['41653-7', 'Glucose by meter'],
      ucum: ['mg/dL', 'mg/dL'],
    },
    icon: 'water-outline',
  },
] as const satisfies readonly Kind[];

export const VITAL_SIGNS = READING_KINDS.filter((kind) => kind.counted === 'each');

export const READING_FIELDS = READING_KINDS.flatMap(({ fields }) => [...fields]);

export function kindOf(type: MeasurementType): (typeof READING_KINDS)[number] {
  return listed(READING_KINDS.find((kind) => kind.type === type));
}

export function vitalSignOf(type: VitalSign): (typeof VITAL_SIGNS)[number] {
  return listed(VITAL_SIGNS.find((kind) => kind.type === type));
}

export function fieldOf(name: ReadingField): Field {
  return listed(READING_FIELDS.find(({ field }) => field === name));
}

export function isVitalSign(type: MeasurementType): type is VitalSign {
  return kindOf(type).counted === 'each';
}

/** Whether one entry is the whole day's total, as for steps. Such an entry has no time of day. */
export function isOnePerDay(type: MeasurementType): boolean {
  return kindOf(type).counted === 'latest_of_day';
}

export function fieldsOfType(type: MeasurementType): ReadingField[] {
  return kindOf(type).fields.map(({ field }) => field);
}

/** What a measurement's `value` holds. */
export function mainFieldOf(type: MeasurementType): ReadingField {
  return kindOf(type).fields[0].field;
}

export function typeOfField(field: ReadingField): MeasurementType {
  return field === 'systolic' || field === 'diastolic' ? 'blood_pressure' : field;
}

function listed<Row>(row: Row | undefined): Row {
  if (!row) throw new Error('The catalogue has no such reading.');
  return row;
}
