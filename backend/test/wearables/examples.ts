// Invented records of a member in New York, in each brand's format. None came from a real account.

const civil = (day) => ({ date: { year: 2027, month: 1, day } });

export const googleSteps = (day, countSum) => ({
  civilStartTime: { ...civil(day), time: {} },
  steps: { countSum },
});

export const googleSleep = (startTime, endTime, minutesAsleep) => ({
  sleep: {
    interval: { startTime, startUtcOffset: '-18000s', endTime, endUtcOffset: '-18000s' },
    summary: { minutesInSleepPeriod: '480', minutesAsleep },
  },
});

const googleWeight = (physicalTime, day, weightGrams) => ({
  weight: { weightGrams, sampleTime: { physicalTime, utcOffset: '-18000s', civilTime: civil(day) } },
});

export const ouraSleep = (type, start, end, total_sleep_duration) => ({
  day: '2027-01-04',
  type,
  bedtime_start: `2027-01-${start}:00.000-05:00`,
  bedtime_end: `2027-01-${end}:00.000-05:00`,
  total_sleep_duration,
});

/** Each measure is `[type, value, unit]`. */
export const withingsGroup = (attrib, date, ...measures) => ({
  attrib,
  category: 1,
  date,
  measures: measures.map(([type, value, unit]) => ({ type, value, unit })),
});

export const withingsSleep = (date, startdate, enddate, data) => ({ date, startdate, enddate, data });

export const EXAMPLES = {
  fitbit: {
    records: {
      steps: [googleSteps(5, '0'), googleSteps(4, '5234')],
      sleep: [
        googleSleep('2027-01-04T19:00:00Z', '2027-01-04T19:40:00Z', '35'),
        googleSleep('2027-01-04T03:30:00Z', '2027-01-04T11:30:00Z', '425'),
      ],
      weight: [
        googleWeight('2027-01-05T02:30:00Z', 4, 72_850),
        googleWeight('2027-01-04T12:30:00Z', 4, 72_400),
      ],
    },
    rows: [
      { date: '2027-01-04', steps: 5234, sleepMinutes: 460, weightKg: 72.85 },
      { date: '2027-01-05', steps: 0 },
    ],
  },
  oura: {
    records: {
      daily_activity: [
        { day: '2027-01-02', steps: 3900, non_wear_time: 0 },
        { day: '2027-01-03', steps: 0, non_wear_time: 86_400 },
        { day: '2027-01-04', steps: 4810, non_wear_time: 1800 },
      ],
      sleep: [
        ouraSleep('long_sleep', '03T22:30', '04T06:30', 25_230),
        ouraSleep('sleep', '04T14:00', '04T14:40', 1830),
        ouraSleep('rest', '04T16:00', '04T16:20', 600),
      ],
    },
    rows: [{ date: '2027-01-04', steps: 4810, sleepMinutes: 451 }],
  },
  withings: {
    records: {
      timezone: 'America/New_York',
      measuregrps: [
        withingsGroup(1, 1_799_152_500, [1, 91_200, -3]),
        withingsGroup(0, 1_799_116_200, [9, 79, 0], [10, 128, 0]),
        withingsGroup(0, 1_799_067_600, [9, 84_000, -3], [10, 135_000, -3]),
        withingsGroup(0, 1_799_065_800, [1, 72_450, -3]),
      ],
      activities: [{ date: '2027-01-04', steps: 3120, brand: 18 }],
      series: [
        withingsSleep('2027-01-04', 1_799_033_400, 1_799_062_200, {
          total_sleep_time: 25_200,
          lightsleepduration: 14_400,
        }),
        withingsSleep('2027-01-04', 1_799_089_200, 1_799_091_600, { total_sleep_time: 1800 }),
        withingsSleep('2027-01-05', 1_799_121_600, 1_799_146_800, {
          asleepduration: 23_400,
          lightsleepduration: null,
        }),
      ],
    },
    rows: [
      { date: '2027-01-04', steps: 3120, sleepMinutes: 450, weightKg: 72.45, systolic: 128, diastolic: 79 },
      { date: '2027-01-05', sleepMinutes: 390 },
    ],
  },
};
