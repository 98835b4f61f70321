import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../../infrastructure/database/database.js';
import { splitFileName, suggestKind, suggestTitle } from './file-descriptions.js';
import { FileMatchesRepository } from './file-matches.repository.js';
import { listCandidates, selectMatches } from './material-number-matching.js';

function describeFile({ baseName, extension, candidates }, productsByKey) {
  const matches = selectMatches(candidates, productsByKey);
  const kind = suggestKind(baseName, extension);
  return {
    products: [...new Set(matches.map((match) => match.product))],
    kind,
    title: suggestTitle(baseName, matches, kind),
  };
}

@Injectable()
@Dependencies(Database, FileMatchesRepository)
export class FileMatchesService {
  constructor(database, fileMatchesRepository) {
    this.database = database;
    this.repository = fileMatchesRepository;
  }

  async matchFileNames(fileNames) {
    const files = fileNames
      .map(splitFileName)
      .map((file) => ({ ...file, candidates: listCandidates(file.baseName) }));
    const keys = new Set(files.flatMap((file) => file.candidates.map(({ key }) => key)));

    const productsByKey = new Map();
    for (const product of await this.repository.listProductsByKeys(this.database, [...keys])) {
      productsByKey.set(product.key, [...(productsByKey.get(product.key) ?? []), product]);
    }
    return { items: files.map((file) => describeFile(file, productsByKey)) };
  }
}
