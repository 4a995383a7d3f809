import { isOutOfRange } from '@mendalong/shared/rules/measurementLimits';
import fc from 'fast-check';
import { decodeReading } from './decodeReading';
import { decodeRecordAccess, recordsRequest } from './recordAccess';

const MARCH_1_AT_0830 = 'eb07 03 01 08 1e 00';

const bytesOf = (hex) => Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
const pressure = (hex) => decodeReading('2A35', bytesOf(hex));
const heartRate = (hex) => decodeReading('2A37', bytesOf(hex));
const weight = (hex) => decodeReading('2A9D', bytesOf(hex));
const glucose = (flags, rest) =>
  decodeReading('2A18', bytesOf(`${flags} 0c00 ${MARCH_1_AT_0830} ${rest}`));

it.each(['2a37', '2A37', '00002A37', '00002A37-0000-1000-8000-00805F9B34FB'])(
  'knows a characteristic written as %s',
  (uuid) => {
    expect(decodeReading(uuid, bytesOf('00 48')).reading.value).toBe(72);
  }
);

it('does not take a maker’s own characteristic for a standard one', () => {
  const decoded = decodeReading('00002a37-1212-efde-1523-785feabcd123', bytesOf('00 48'));

  expect(decoded).toEqual({ problem: 'unknown-characteristic' });
});

describe('blood pressure', () => {
  it('reads the pressures with their time, pulse and user', () => {
    const { reading } = pressure(`1e 8000 5200 6100 ${MARCH_1_AT_0830} 4400 02 0000`);

    expect(reading).toMatchObject({
      value: 128,
      value2: 82,
      time: '2027-03-01T08:30:00',
      pulse: 68,
      user: 2,
    });
  });

  it('converts 16.0/10.7 kPa before checking the limits', () => {
    expect(pressure('01 a0f0 6bf0 7df0').reading).toMatchObject({
      value: expect.closeTo(120.01),
      value2: expect.closeTo(80.26),
    });
  });

  it('keeps the pressure and drops an impossible pulse', () => {
    expect(pressure('04 8000 5200 6100 0044').reading).toMatchObject({ value: 128, pulse: null });
  });

  it('gives a pressure outside the limits only as a refusal', () => {
    expect(pressure('00 0e01 7800 aa00')).toEqual({
      problem: 'outside-limits',
      refused: expect.objectContaining({ value: 270, value2: 120 }),
    });
  });

  it.each([
    ['a systolic that is not a number', '00 ff07 5200 6100', 'special-value'],
    ['a reserved diastolic', '00 8000 0108 6100', 'special-value'],
    ['zeros', '00 0000 0000 0000', 'special-value'],
    ['a diastolic above the systolic', '00 5000 6400 5a00', 'device-fault'],
    ['a packet that lacks its promised status', '10 8000 5200 6100', 'too-short'],
  ])('makes no number of %s', (_idea, hex, problem) => {
    expect(pressure(hex)).toEqual({ problem });
  });
});

describe('heart rate', () => {
  it('reads a two-byte rate that is followed by energy and intervals', () => {
    expect(heartRate('19 8c00 2000 b701').reading.value).toBe(140);
  });

  it.each([
    ['reports that it is off the skin', '04 48'],
    ['sends zero', '00 00'],
  ])('makes no number when the strap %s', (_idea, hex) => {
    expect(heartRate(hex)).toEqual({ problem: 'no-contact' });
  });
});

describe('weight', () => {
  it('reads kilograms exactly', () => {
    expect(weight('00 c837').reading.value).toBe(71.4);
  });

  it('converts 160 pounds', () => {
    expect(weight('01 803e').reading.value).toBe(72.5747792);
  });

  it('makes no number of a failed weighing', () => {
    expect(weight('00 ffff')).toEqual({ problem: 'special-value' });
  });

  it('takes user 255 for unknown', () => {
    expect(weight('04 c837 ff').reading.user).toBeNull();
  });

  it.each([
    ['year 0', '0000 03 01 08 1e 00'],
    ['day 0', 'eb07 03 00 08 1e 00'],
    ['30 February', 'eb07 02 1e 08 1e 00'],
    ['hour 24', 'eb07 03 01 18 00 00'],
  ])('keeps the weight and drops a time with %s', (_idea, time) => {
    expect(weight(`02 c837 ${time}`).reading).toMatchObject({ value: 71.4, time: null });
  });
});

describe('glucose', () => {
  it('reads kg/L as mg/dL, with the record’s number', () => {
    expect(glucose('02', '62b0 11').reading).toMatchObject({ value: 98, sequence: 12 });
  });

  it('converts 5.6 mmol/L', () => {
    expect(glucose('06', '38c0 11').reading.value).toBe(100.8896);
  });

  it('adds a negative time offset across midnight', () => {
    expect(glucose('03', 'e4fd 62b0 11').reading.time).toBe('2027-02-28T23:30:00');
  });

  it('keeps a result that was made on a low battery', () => {
    expect(glucose('0a', '62b0 11 0100').reading.value).toBe(98);
  });

  it('drops a time that the meter marks as faulty', () => {
    expect(glucose('0a', '62b0 11 0008').reading.time).toBeNull();
  });

  it.each([
    ['a status of too high, whatever number comes with it', '0a', '58b2 11 2000', 'above-range'],
    ['a status of too low', '0a', 'ff07 11 4000', 'below-range'],
    ['infinity with no status', '02', 'fe07 11', 'above-range'],
    ['control solution', '02', '62b0 fa', 'control-solution'],
    ['control solution that reads too high', '0a', 'fe07 4a 2000', 'control-solution'],
    ['the wrong kind of strip', '0a', '62b0 11 1000', 'device-fault'],
    ['a record with no concentration', '00', '', 'special-value'],
  ])('makes no number of %s', (_idea, flags, rest, problem) => {
    expect(glucose(flags, rest).problem).toBe(problem);
  });
});

describe('record access', () => {
  it.each([
    [null, '01 01'],
    [0, '01 03 01 0000'],
    [300, '01 03 01 2c01'],
  ])('asks for the records from %s on', (sequence, hex) => {
    expect(recordsRequest(sequence)).toEqual(bytesOf(hex));
  });

  it.each([
    ['06 00 01 01', { request: 1, result: 'success' }],
    ['06 00 01 06', { request: 1, result: 'no records' }],
    ['06 00 01 04', { request: 1, result: 'failed' }],
    ['05 00 2c01', { recordCount: 300 }],
    ['06 00 01', { problem: 'too-short' }],
  ])('reads the reply %s', (hex, reply) => {
    expect(decodeRecordAccess(bytesOf(hex))).toEqual(reply);
  });
});

describe.each([
  ['2A35', `1e 8000 5200 6100 ${MARCH_1_AT_0830} 4400 02 0000`],
  ['2A37', '19 8c00 2000 b701'],
  ['2A9D', `0e c837 ${MARCH_1_AT_0830} 01 f000 b806`],
  ['2A18', `0b 0c00 ${MARCH_1_AT_0830} 0000 62b0 11 0000`],
])('any bytes on %s', (uuid, goodHex) => {
  // Bytes that are wholly random seldom get past the first checks, so good packets are spoiled too.
  const spoiled = fc
    .array(fc.tuple(fc.nat(18), fc.nat(255)), { minLength: 1, maxLength: 4 })
    .map((changes) => bytesOf(goodHex).map((byte, at) => new Map(changes).get(at) ?? byte));
  const anyBytes = fc.oneof(fc.uint8Array({ maxLength: 24, size: 'max' }), spoiled);

  function isSound({ problem, reading }) {
    if (problem) return reading === undefined;
    return !isOutOfRange(reading) && reading.value > (reading.value2 ?? 0);
  }

  it('give a problem or a value within the limits, and never a crash', () => {
    const property = fc.property(anyBytes, (bytes) => isSound(decodeReading(uuid, bytes)));

    expect(fc.check(property, { seed: 1810, numRuns: 5000 }).counterexample).toBeNull();
  });
});
