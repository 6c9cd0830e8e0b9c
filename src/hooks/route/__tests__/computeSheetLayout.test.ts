import { computeSectionOffset, computeSheetLayout } from '../computeSheetLayout';

const SECTION_HEIGHTS = { stats: 100, weather: 0, planLink: 50, profile: 200, plan: 900 };

/** The handle adds 24 points to each level and the bottom inset adds 6. */
function computeLayout(containerHeight: number, changes: Partial<typeof SECTION_HEIGHTS> = {}) {
  const sectionHeights = { ...SECTION_HEIGHTS, ...changes };
  return computeSheetLayout({ containerHeight, bottomInset: 6, sectionHeights });
}

it('shows the statistics above the profile on a tall screen', () => {
  expect(computeLayout(800).profile).toEqual({
    height: 330,
    visibleSections: ['profile', 'stats'],
  });
});

it('shows the profile alone where the statistics would leave under 240 points of map', () => {
  expect(computeLayout(569).profile).toEqual({ height: 230, visibleSections: ['profile'] });
});

it('adds the weather to the summary on a tall screen', () => {
  expect(computeLayout(800, { weather: 140 }).summary.height).toBe(320);
});

it('replaces the statistics with the weather on a short screen', () => {
  expect(computeLayout(500, { weather: 140 }).summary.visibleSections).toEqual([
    'weather',
    'planLink',
  ]);
});

it('keeps the profile level above a taller summary', () => {
  expect(computeLayout(600, { stats: 280 }).profile.height).toBe(360 + 24);
});

it('fills the spare height of the profile level with the plan link', () => {
  expect(computeLayout(600, { stats: 280 }).profile.visibleSections).toEqual([
    'profile',
    'planLink',
  ]);
});

it('leaves 64 points of map when one section is taller than the screen', () => {
  const { summary, profile, full } = computeLayout(300, { stats: 400, profile: 400 });
  expect([summary.height, profile.height, full.height]).toEqual([212, 236, 300]);
});

it('offsets a section by the visible sections above it', () => {
  expect(computeSectionOffset('profile', SECTION_HEIGHTS, ['profile', 'stats'])).toBe(100);
});
