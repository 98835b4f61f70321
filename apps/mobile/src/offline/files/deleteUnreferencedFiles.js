export async function deleteUnreferencedFiles(fileSystem, directory, referencedPaths) {
  const referencedPathSet = new Set(referencedPaths);
  for (const fileName of await fileSystem.listEntryNames(directory)) {
    const path = `${directory}/${fileName}`;
    if (!referencedPathSet.has(path)) {
      await fileSystem.deleteFile(path);
    }
  }
}
