import type { ReadingField } from '../contracts/alertRules';
import type { MeasurementType, ReportableSign, VitalSign } from '../contracts/measurements';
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
  /** The built-in rule that alerts when a value outside the limits is reported, if one can be. */
  outOfRangeRule?: number;
  /** The smallest step on a device's display. Imports that differ by less may be the same reading. */
  displayStep?: number;
  /** A chart's axis covers at least this much, in the stored unit, so that a wobble looks small. */
  leastSpan: number;
  /** The category is `vital-signs` unless it is given. */
  fhir: {
    category?: string;
    name: string;
    /** From LOINC, unless `system` names another list. */
    codes: string[];
    system?: string;
    /** The LOINC code of a day's sum, where `codes` describe only one entry. */
    dayTotal?: { name: string; code: string };
    ucum: [name: string, code: string];
  };
  /** One of the Ionicons. */
  icon: string;
}

/**
 * Vital signs need `builtInLimits` and `displayStep`, and other kinds have neither. The built-in
 * limits of the pulse and the temperature are the outer bands of NEWS2. The others are model-chosen.
 */
export const READING_KINDS = [
  {
    type: 'steps',
    counted: 'latest_of_day',
    fields: [{ field: 'steps', units: ['steps'], min: 0, max: 100_000 }],
    leastSpan: 1000,
    fhir: {
      category: 'activity',
      name: 'Steps in a day',
      codes: ['41950-7'],
      ucum: ['steps/day', '/d'],
    },
    icon: 'footsteps-outline',
  },
  {
    type: 'sleep',
    counted: 'added_up',
    fields: [{ field: 'sleep', units: ['hours'], min: 0, max: 16 }],
    leastSpan: 8,
    fhir: {
      category: 'activity',
      name: 'Sleep duration',
      codes: ['93832-4'],
      ucum: ['hours', 'h'],
    },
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
    leastSpan: 40,
    fhir: { name: 'Heart rate', codes: ['8867-4'], ucum: ['beats/minute', '/min'] },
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
    leastSpan: 40,
    fhir: { name: 'Blood pressure', codes: ['85354-9'], ucum: ['mmHg', 'mm[Hg]'] },
    icon: 'pulse-outline',
  },
  {
    type: 'weight',
    counted: 'each',
    fields: [{ field: 'weight', units: ['kg', 'lb'], usUnit: 'lb', min: 2, max: 400 }],
    builtInLimits: [],
    outOfRangeRule: 103,
    displayStep: 0.1,
    leastSpan: 5,
    fhir: { name: 'Body weight', codes: ['29463-7'], ucum: ['kg', 'kg'] },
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
    leastSpan: 80,
    fhir: {
      category: 'laboratory',
      name: 'Glucose by meter',
      codes: ['41653-7'],
      ucum: ['mg/dL', 'mg/dL'],
    },
    icon: 'water-outline',
  },
  {
    type: 'temperature',
    counted: 'each',
    fields: [{ field: 'temperature', units: ['°C', '°F'], usUnit: '°F', min: 30, max: 45 }],
    builtInLimits: [
      { rule: 208, field: 'temperature', operator: 'lt', threshold: 35.1 },
      { rule: 209, field: 'temperature', operator: 'gt', threshold: 39 },
    ],
    outOfRangeRule: 105,
    displayStep: 0.1,
    leastSpan: 2,
    fhir: { name: 'Body temperature', codes: ['8310-5'], ucum: ['°C', 'Cel'] },
    icon: 'thermometer-outline',
  },
  {
    type: 'oxygen',
    counted: 'each',
    fields: [{ field: 'oxygen', units: ['%'], min: 50, max: 100 }],
    builtInLimits: [{ rule: 210, field: 'oxygen', operator: 'lt', threshold: 88 }],
    outOfRangeRule: 106,
    displayStep: 1,
    leastSpan: 10,
    fhir: {
      name: 'Oxygen saturation by pulse oximetry',
      codes: ['2708-6', '59408-5'],
      ucum: ['%', '%'],
    },
    icon: 'fitness-outline',
  },
  {
    type: 'joint_range',
    counted: 'each',
    fields: [{ field: 'joint_range', units: ['degrees'], min: -30, max: 200 }],
    builtInLimits: [],
    displayStep: 1,
    // Each of LOINC's codes names one joint and one movement, which an entry does not.
    leastSpan: 40,
    fhir: {
      category: 'exam',
      name: 'Range of joint movement',
      codes: ['364564000'],
      system: 'http://snomed.info/sct',
      ucum: ['degrees', 'deg'],
    },
    icon: 'body-outline',
  },
  {
    type: 'fluid_in',
    counted: 'added_up',
    fields: [{ field: 'fluid_in', units: ['mL'], min: 0, max: 10_000 }],
    leastSpan: 1000,
    fhir: {
      category: 'exam',
      name: 'Fluid intake',
      codes: ['9103-3'],
      dayTotal: { name: 'Fluid intake in a day', code: '9108-2' },
      ucum: ['mL', 'mL'],
    },
    icon: 'cafe-outline',
  },
  {
    type: 'fluid_out',
    counted: 'added_up',
    fields: [{ field: 'fluid_out', units: ['mL'], min: 0, max: 10_000 }],
    leastSpan: 1000,
    fhir: {
      category: 'exam',
      name: 'Fluid output',
      codes: ['9257-7'],
      dayTotal: { name: 'Fluid output in a day', code: '9262-7' },
      ucum: ['mL', 'mL'],
    },
    icon: 'beaker-outline',
  },
] as const satisfies readonly Kind[];

export const VITAL_SIGNS = READING_KINDS.filter((kind) => kind.counted === 'each');

/** The vital signs whose value outside the limits may be an emergency, and not only a mistake. */
export const REPORTABLE_SIGNS = VITAL_SIGNS.filter((kind) => 'outOfRangeRule' in kind);

export const READING_FIELDS = READING_KINDS.flatMap(({ fields }) => [...fields]);

export function kindOf(type: MeasurementType): (typeof READING_KINDS)[number] {
  return listed(READING_KINDS.find((kind) => kind.type === type));
}

export function vitalSignOf(type: VitalSign): (typeof VITAL_SIGNS)[number] {
  return listed(VITAL_SIGNS.find((kind) => kind.type === type));
}

export function outOfRangeRuleOf(type: ReportableSign): number {
  return listed(REPORTABLE_SIGNS.find((kind) => kind.type === type)).outOfRangeRule;
}

export function fieldOf(name: ReadingField): Field {
  return listed(READING_FIELDS.find(({ field }) => field === name));
}

export function isVitalSign(type: MeasurementType): type is VitalSign {
  return kindOf(type).counted === 'each';
}

export function isReportable(type: MeasurementType): type is ReportableSign {
  return REPORTABLE_SIGNS.some((kind) => kind.type === type);
}

/** Whether one entry is the whole day's total, as for steps. Such an entry has no time of day. */
export function isOnePerDay(type: MeasurementType): boolean {
  return kindOf(type).counted === 'latest_of_day';
}

export function isAddedUp(type: MeasurementType): boolean {
  return kindOf(type).counted === 'added_up';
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
