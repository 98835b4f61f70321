import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../../infrastructure/database/database.js';
import { splitFileName, suggestKind, suggestTitle } from './file-descriptions.js';
import { FileMatchesRepository } from './file-matches.repository.js';
import { ImportedFilesRepository } from './imported-files.repository.js';
import { isDoubtfulMatch, listCandidates, selectMatches } from './material-number-matching.js';

function listProducts(matches) {
  return [...new Set(matches.map((match) => match.product))];
}

function describeFile({ fileName, baseName, extension, candidates }, productsByKey, importedFiles) {
  const allMatches = selectMatches(candidates, productsByKey);
  const matches = allMatches.filter((match) => !isDoubtfulMatch(match, baseName));
  const kind = suggestKind(baseName, extension);
  return {
    products: listProducts(matches),
    unconfirmedProducts: matches.length > 0 ? [] : listProducts(allMatches),
    waitingCount: importedFiles
      .filter((file) => file.fileName === fileName)
      .reduce((sum, file) => sum + file.referenceCount, 0),
    kind,
    title: suggestTitle(baseName, matches, kind),
  };
}

@Injectable()
@Dependencies(Database, ImportedFilesRepository, FileMatchesRepository)
export class FileMatchesService {
  constructor(database, importedFilesRepository, fileMatchesRepository) {
    this.database = database;
    this.importedFilesRepository = importedFilesRepository;
    this.repository = fileMatchesRepository;
  }

  async matchFileNames(fileNames) {
    const files = fileNames
      .map((fileName) => ({ fileName, ...splitFileName(fileName) }))
      .map((file) => ({ ...file, candidates: listCandidates(file.baseName) }));
    const keys = new Set(files.flatMap((file) => file.candidates.map(({ key }) => key)));

    const productsByKey = new Map();
    for (const product of await this.repository.listProductsByKeys(this.database, [...keys])) {
      productsByKey.set(product.key, [...(productsByKey.get(product.key) ?? []), product]);
    }
    const importedFiles = await this.importedFilesRepository.listFilesByName(
      this.database,
      fileNames,
    );
    return { items: files.map((file) => describeFile(file, productsByKey, importedFiles)) };
  }
}
