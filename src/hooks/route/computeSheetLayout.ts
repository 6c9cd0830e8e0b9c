import { sum } from 'd3-array';

export const SHEET_LEVELS = ['summary', 'profile', 'full'] as const;
export type SheetLevel = (typeof SHEET_LEVELS)[number];

/** From the top. */
export const SHEET_SECTIONS = ['stats', 'weather', 'planLink', 'profile', 'plan'] as const;
export type SheetSection = (typeof SHEET_SECTIONS)[number];

export const SHEET_HANDLE_HEIGHT = 24;
/** A level omits its optional sections rather than leave less of the map visible. */
const PREFERRED_MAP_HEIGHT = 240;
/** A level crops its required section rather than leave less of the map visible. */
const MIN_MAP_HEIGHT = 64;
const MIN_LEVEL_DISTANCE = 24;

interface SheetMeasurements {
  containerHeight: number;
  bottomInset: number;
  /** An empty section has the height 0. */
  sectionHeights: Record<SheetSection, number>;
}

interface LevelLayout {
  height: number;
  visibleSections: readonly SheetSection[];
}

export type SheetLayout = Record<SheetLevel, LevelLayout>;

/** Chooses the sections that each level shows. The heights ascend strictly. */
export function computeSheetLayout({
  containerHeight,
  bottomInset,
  sectionHeights,
}: SheetMeasurements): SheetLayout {
  const measureLevel = (sections: readonly SheetSection[]): number =>
    SHEET_HANDLE_HEIGHT + sum(sections, section => sectionHeights[section]) + bottomInset;

  function fitLevel(
    [requiredSection, ...optionalSections]: SheetSection[],
    minHeight: number,
    maxHeight: number,
  ): LevelLayout {
    const preferredHeight = Math.max(containerHeight - PREFERRED_MAP_HEIGHT, minHeight);
    const visibleSections = [requiredSection];
    for (const section of optionalSections) {
      if (measureLevel([...visibleSections, section]) <= preferredHeight) {
        visibleSections.push(section);
      }
    }
    const height = Math.max(Math.min(measureLevel(visibleSections), maxHeight), minHeight);
    return { height, visibleSections };
  }

  const maxHeight = containerHeight - MIN_MAP_HEIGHT;
  const summary = fitLevel(
    sectionHeights.weather > 0
      ? ['weather', 'planLink', 'stats']
      : ['stats', 'weather', 'planLink'],
    SHEET_HANDLE_HEIGHT,
    maxHeight - MIN_LEVEL_DISTANCE,
  );
  const minProfileHeight = summary.height + MIN_LEVEL_DISTANCE;
  let profile = fitLevel(['profile', 'stats'], minProfileHeight, maxHeight);
  // The plan link fills a level that is taller than its content.
  if (measureLevel(profile.visibleSections) < profile.height) {
    profile = fitLevel([...profile.visibleSections, 'planLink'], minProfileHeight, maxHeight);
  }
  const fullHeight = Math.max(containerHeight, profile.height + MIN_LEVEL_DISTANCE);
  return { summary, profile, full: { height: fullHeight, visibleSections: SHEET_SECTIONS } };
}

/** Returns the distance from the top of the content to `section` when only visibleSections count. */
export function computeSectionOffset(
  section: SheetSection,
  sectionHeights: Record<SheetSection, number>,
  visibleSections: readonly SheetSection[] = SHEET_SECTIONS,
): number {
  const precedingSections = SHEET_SECTIONS.slice(0, SHEET_SECTIONS.indexOf(section));
  return sum(precedingSections, other =>
    visibleSections.includes(other) ? sectionHeights[other] : 0,
  );
}
