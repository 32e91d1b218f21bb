import catalogue from './catalogue.json';

const STANDARD_COURSES = ['amuse', 'starter', 'main', 'dessert'];
const ENERGY_LEVELS = ['low', 'medium', 'high'];
const FILTERABLE_ENERGY_LEVELS = ['low', 'high'];
const LOCATIONS = ['home', 'desk', 'public'];
const REQUIREMENTS = ['standing', 'outdoors', 'food', 'noise', 'otherPeople', 'screen'];
const SPECIAL_MONTHS = Array.from(
  { length: 12 },
  (_, index) => `2027-${String(index + 1).padStart(2, '0')}`,
);
const EXPECTED_PACK_NAMES = [
  'Fresh Air',
  'Busy Hands',
  'Slow Mornings',
  'Low Battery',
  'Brain Fog',
  'Big Feelings',
  'Waiting Room',
  'Desk Escape',
  'Wind Down',
  'Sunday Scaries',
  'Rainy Days',
  'Soft Things',
  'Wiggle Room',
  'Sound Bites',
  'Tiny Art',
  'Small Hellos',
  'Kitchen Counter',
  'Curious Corner',
  'Green Things',
  'Tiny Tidies',
  'Wide Awake',
  'Memory Lane',
];

const { packs, activities } = catalogue;
const specialActivities = activities.filter(({ course }) => course === 'special');
const packActivities = activities.filter(({ packId }) => packId !== null);
const coreActivities = activities.filter(
  ({ course, packId }) => packId === null && course !== 'special',
);

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function parseDurationSeconds(durationLabel: string): number {
  const amount = Number.parseInt(durationLabel, 10);
  return durationLabel.endsWith('min') ? amount * 60 : amount;
}

function hasRequirement(activity: { requirements: string[] }, requirement: string): boolean {
  return activity.requirements.includes(requirement);
}

describe('packs', () => {
  test('are listed in the default unlock order', () => {
    expect(packs.map(({ name }) => name)).toEqual(EXPECTED_PACK_NAMES);
  });

  test('have consecutive order values from 1', () => {
    expect(packs.filter(({ order }, index) => order !== index + 1)).toEqual([]);
  });

  test('use the kebab-case name as the id', () => {
    expect(packs.filter(({ id, name }) => id !== name.toLowerCase().replaceAll(' ', '-'))).toEqual(
      [],
    );
  });

  test('set neither isCore nor premiumOnly', () => {
    expect(packs.filter(({ isCore, premiumOnly }) => isCore || premiumOnly)).toEqual([]);
  });

  test('have a one-line description of at most 60 characters', () => {
    expect(packs.filter(({ description }) => !/^.{1,60}$/.test(description))).toEqual([]);
  });

  describe.each(packs)('$name', (pack) => {
    const activitiesInPack = activities.filter(({ packId }) => packId === pack.id);

    test('has 10 activities', () => {
      expect(activitiesInPack).toHaveLength(10);
    });

    test('covers at least 3 courses', () => {
      const courses = new Set(activitiesInPack.map(({ course }) => course));

      expect(courses.size).toBeGreaterThanOrEqual(3);
    });
  });
});

describe('core activities', () => {
  describe.each(STANDARD_COURSES)('in course %s', (course) => {
    const courseActivities = coreActivities.filter((activity) => activity.course === course);

    test('total 15', () => {
      expect(courseActivities).toHaveLength(15);
    });

    test('include at least 5 without requirements', () => {
      const unrestrictedActivities = courseActivities.filter(
        ({ requirements }) => requirements.length === 0,
      );

      expect(unrestrictedActivities.length).toBeGreaterThanOrEqual(5);
    });
  });

  describe.each(FILTERABLE_ENERGY_LEVELS)('with energyLevel %s', (energyLevel) => {
    describe.each(LOCATIONS)('and location %s', (location) => {
      const matchingActivities = coreActivities.filter(
        (activity) => activity.energyLevel === energyLevel && activity.locations.includes(location),
      );

      test('total at least 6', () => {
        expect(matchingActivities.length).toBeGreaterThanOrEqual(6);
      });

      test('cover every standard course', () => {
        const courses = new Set(matchingActivities.map(({ course }) => course));

        expect(courses).toEqual(new Set(STANDARD_COURSES));
      });
    });
  });
});

describe('specials', () => {
  const specialTexts = specialActivities.flatMap(({ title, instructions }) => [
    title,
    instructions,
  ]);

  test.each(SPECIAL_MONTHS)('total 5 in %s', (month) => {
    expect(specialActivities.filter(({ specialMonth }) => specialMonth === month)).toHaveLength(5);
  });

  test('are exactly the activities with a specialMonth', () => {
    expect(activities.filter(({ specialMonth }) => specialMonth !== null)).toEqual(
      specialActivities,
    );
  });

  test('belong to no pack', () => {
    expect(specialActivities.filter(({ packId }) => packId !== null)).toEqual([]);
  });

  test('name no month', () => {
    const monthPattern =
      /\b(January|February|March|April|May|June|July|August|September|October|November|December)\b/;

    expect(specialTexts.filter((text) => monthPattern.test(text))).toEqual([]);
  });

  test('name no holiday', () => {
    const holidayPattern =
      /\b(christmas|diwali|easter|eid|halloween|hanukkah|new year|thanksgiving|valentine)\b/i;

    expect(specialTexts.filter((text) => holidayPattern.test(text))).toEqual([]);
  });
});

describe('activity ids', () => {
  test('are unique', () => {
    expect(findDuplicates(activities.map(({ id }) => id))).toEqual([]);
  });

  test('match core-<course>-NN for core activities', () => {
    expect(
      coreActivities.filter(({ id, course }) => !new RegExp(`^core-${course}-\\d{2}$`).test(id)),
    ).toEqual([]);
  });

  test('match <packId>-NN for pack activities', () => {
    expect(
      packActivities.filter(({ id, packId }) => !new RegExp(`^${packId}-\\d{2}$`).test(id)),
    ).toEqual([]);
  });

  test('match special-<specialMonth>-N for specials', () => {
    expect(
      specialActivities.filter(
        ({ id, specialMonth }) => !new RegExp(`^special-${specialMonth}-\\d$`).test(id),
      ),
    ).toEqual([]);
  });
});

describe('activity fields', () => {
  test('packId references an existing pack', () => {
    expect(packActivities.filter(({ packId }) => !packs.some(({ id }) => id === packId))).toEqual(
      [],
    );
  });

  test('energyLevel is a known value', () => {
    expect(activities.filter(({ energyLevel }) => !ENERGY_LEVELS.includes(energyLevel))).toEqual(
      [],
    );
  });

  test('locations is not empty', () => {
    expect(activities.filter(({ locations }) => locations.length === 0)).toEqual([]);
  });

  test('locations contains only known values', () => {
    const usedLocations = activities.flatMap(({ locations }) => locations);

    expect(usedLocations.filter((location) => !LOCATIONS.includes(location))).toEqual([]);
  });

  test('requirements contains only known values', () => {
    const usedRequirements = activities.flatMap(({ requirements }) => requirements);

    expect(usedRequirements.filter((requirement) => !REQUIREMENTS.includes(requirement))).toEqual(
      [],
    );
  });

  test.each(['standing', 'outdoors'])(
    'requirements excludes %s when energyLevel is low',
    (requirement) => {
      const lowEnergyActivities = activities.filter(({ energyLevel }) => energyLevel === 'low');

      expect(
        lowEnergyActivities.filter((activity) => hasRequirement(activity, requirement)),
      ).toEqual([]);
    },
  );

  test('requirements excludes food when course is dessert', () => {
    const dessertActivities = activities.filter(({ course }) => course === 'dessert');

    expect(dessertActivities.filter((activity) => hasRequirement(activity, 'food'))).toEqual([]);
  });
});

describe('durationLabel', () => {
  test('has the format "N sec" or "N min"', () => {
    expect(
      activities.filter(({ durationLabel }) => !/^[1-9]\d* (sec|min)$/.test(durationLabel)),
    ).toEqual([]);
  });

  test.each([
    { course: 'amuse', minSeconds: 1, maxSeconds: 119 },
    { course: 'starter', minSeconds: 5 * 60, maxSeconds: 10 * 60 },
    { course: 'main', minSeconds: 20 * 60, maxSeconds: 30 * 60 },
    { course: 'dessert', minSeconds: 60, maxSeconds: 15 * 60 },
    { course: 'special', minSeconds: 1, maxSeconds: 30 * 60 },
  ])(
    'is $minSeconds to $maxSeconds seconds in course $course',
    ({ course, minSeconds, maxSeconds }) => {
      const courseActivities = activities.filter((activity) => activity.course === course);

      const outOfRangeActivities = courseActivities.filter(({ durationLabel }) => {
        const durationSeconds = parseDurationSeconds(durationLabel);
        return durationSeconds < minSeconds || durationSeconds > maxSeconds;
      });

      expect(outOfRangeActivities).toEqual([]);
    },
  );
});

describe('titles', () => {
  const titles = activities.map(({ title }) => title);

  test('are unique, ignoring case', () => {
    expect(findDuplicates(titles.map((title) => title.toLowerCase()))).toEqual([]);
  });

  test('have 1 to 36 characters', () => {
    expect(titles.filter((title) => title.length === 0 || title.length > 36)).toEqual([]);
  });

  test('contain no full stop', () => {
    expect(titles.filter((title) => title.includes('.'))).toEqual([]);
  });
});
