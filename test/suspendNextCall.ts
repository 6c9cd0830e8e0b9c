import type { FileSystem } from '../src/platform/FileSystem';

/** Suspends the next call of `method`, and returns the function that resumes it. */
export function suspendNextCall(fileSystem: FileSystem, method: 'copyFile' | 'moveFile') {
  const implementation = fileSystem[method].bind(fileSystem);
  let resumeCall!: () => void;
  const resumption = new Promise<void>(resolve => (resumeCall = resolve));
  jest.spyOn(fileSystem, method).mockImplementationOnce(async (source, destination) => {
    await resumption;
    return implementation(source, destination);
  });
  return resumeCall;
}
