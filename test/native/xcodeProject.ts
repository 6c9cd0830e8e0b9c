import plist from 'plist';
import xcode from 'xcode';
import { readText, resolvePath } from './projectFiles';

interface ProjectObject {
  buildSettings: Record<string, string>;
  children: { value: string }[];
  fileRef: string;
  files: { value: string }[];
  path: string;
  sourceTree: string;
}

export const PROJECT_PATH = resolvePath('ios/Crestline.xcodeproj/project.pbxproj');
export const infoPlist = plist.parse(readText('ios/Crestline/Info.plist'));

const sections: Record<string, Record<string, ProjectObject>> = xcode
  .project(PROJECT_PATH)
  .parseSync().hash.project.objects;

export function listObjects(isa: string): ProjectObject[] {
  // The parser stores each object's comment beside it, as a string.
  return Object.values(sections[isa]).filter(value => typeof value === 'object');
}

export function resolveFileReference({ path }: ProjectObject): string {
  return resolvePath('ios', path.replaceAll('"', ''));
}

/** Returns the absolute paths of a build phase's files, with each variant of a localized file. */
export function listBuildPhaseFiles(phase: 'Sources' | 'Resources'): string[] {
  const [{ files }] = listObjects(`PBX${phase}BuildPhase`);
  return files
    .map(({ value }) => sections.PBXBuildFile[value].fileRef)
    .flatMap(id => sections.PBXVariantGroup[id]?.children.map(({ value }) => value) ?? [id])
    .map(id => resolveFileReference(sections.PBXFileReference[id]));
}
